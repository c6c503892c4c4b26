import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button, Column, Row, Text} from '@recado/components/common/atoms';
import {space} from '@recado/theme';

import {newPhoneState} from '../phone/state';
import {loadSampleSetUp} from '../samples';
import {usePanel} from './context';

export const Intro = observer(() => {
  const {phone, t} = usePanel();

  function loadSamples() {
    loadSampleSetUp(phone.app);
    phone.change({granted: newPhoneState().granted});
  }

  return (
    <Row wrap>
      <Column gap="none" style={styles.words}>
        <Text variant="title" role="heading">
          {t('title')}
        </Text>
        <Text color="muted">{t('intro')}</Text>
      </Column>
      <Button tone="soft" label={t('loadSamples')} onPress={loadSamples} />
      <Button tone="plain" label={t('reset')} onPress={() => phone.reset()} />
    </Row>
  );
});

const styles = StyleSheet.create({
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 320, padding: space.xs},
});
