import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Notice, Text} from '@recado/components/common/atoms';
import {measureSms} from '@recado/lib/text/smsParts';
import {space} from '@recado/theme';

export const PartCounter = memo(({text}: {text: string}) => {
  const {t} = useTranslation();
  const {parts, left, unicodeCause} = measureSms(text);
  return (
    <>
      <Text variant="caption" color="muted" style={styles.counter}>
        {t('scheduleEditor.counter', {left, parts})}
      </Text>
      {unicodeCause !== null && (
        <Notice
          tone="neutral"
          text={t('scheduleEditor.unicode', {character: unicodeCause})}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  counter: {alignSelf: 'flex-end', marginHorizontal: space.xs},
});
