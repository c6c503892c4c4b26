import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';

import type {Contact} from '@recado/lib/ports';
import {space, useTheme} from '@recado/theme';

import {ListRow, Text} from '../common/atoms';
import {LIST_WINDOW, RowGap} from '../common/lists';

interface Props {
  /** Undefined while they load. */
  contacts: Contact[] | undefined;
  emptyText: string;
  onPick(contact: Contact): void;
}

export const ContactList = memo(({contacts, emptyText, onPick}: Props) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (!contacts) {
    return (
      <ActivityIndicator
        aria-label={t('contacts.loading')}
        color={colors.accent}
        style={styles.message}
      />
    );
  }
  return (
    <FlatList
      {...LIST_WINDOW}
      data={contacts}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={
        <Text color="muted" centered style={styles.message}>
          {emptyText}
        </Text>
      }
      renderItem={({item}) => (
        <ListRow
          icon="person"
          label={item.name}
          hint={item.number}
          trailing={null}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  message: {padding: space.xl},
});
