import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, Logo, Text} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {Screen} from '@recado/components/navigation/Screen';
import {ScreenScroll} from '@recado/components/navigation/ScreenScroll';
import {useServices} from '@recado/hooks/useServices';
import {space} from '@recado/theme';

import {PermissionCards} from './PermissionCards';

export function OnboardingPage() {
  const {t} = useTranslation();
  const {settings, phone} = useServices();
  const attempt = useAttempt();

  const finish = () => settings.update({onboarded: true});

  /** Nothing works without SMS, so going on asks for it if nothing else has. */
  async function goOn() {
    if (phone.statusOf('sms') === 'notAsked') {
      await phone.request('sms');
    }
    finish();
  }

  return (
    <Screen
      title={t('app.name')}
      leading={<Logo />}
      footer={
        <>
          <Button
            grow
            tone="quiet"
            label={t('actions.skip')}
            onPress={() => attempt(finish)}
          />
          <Button
            grow
            label={t('actions.continue')}
            onPress={() => attempt(goOn)}
          />
        </>
      }>
      <ScreenScroll tabIndex={0}>
        <Text color="muted" style={styles.tagline}>
          {t('app.tagline')}
        </Text>
        <PermissionCards />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tagline: {marginHorizontal: space.xs, marginBottom: space.xs},
});
