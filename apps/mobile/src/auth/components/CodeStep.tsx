import {
  Banner,
  Button,
  fonts,
  Notice,
  Screen,
  ScreenHeader,
  space,
  TextField,
} from '@quintet/design';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import type { SignInFlow } from '../hooks/useSignIn';
import { FORM_WIDTH } from './formWidth';

export function CodeStep({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation();
  const { resendDelaySeconds, returnToEmail } = flow;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      returnToEmail();
      return true;
    });
    return () => subscription.remove();
  }, [returnToEmail]);

  return (
    <Screen
      maxWidth={FORM_WIDTH}
      header={<ScreenHeader back={{ label: t('auth.changeEmail'), onPress: returnToEmail }} />}
      contentStyle={styles.content}
    >
      <Notice
        icon="email-outline"
        headingLevel={1}
        title={t('auth.codeTitle')}
        message={t('auth.codeSent', { email: flow.email.trim() })}
      />
      <TextField
        label={t('auth.code')}
        value={flow.code}
        error={flow.error}
        onChangeText={flow.editCode}
        onSubmitEditing={() => flow.verifyCode(flow.code)}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={styles.code}
      />
      <Button
        label={t('auth.continue')}
        isLoading={flow.pendingRequest === 'verify'}
        onPress={() => flow.verifyCode(flow.code)}
      />
      <Button
        variant="text"
        label={
          resendDelaySeconds > 0
            ? t('auth.resendIn', { seconds: resendDelaySeconds })
            : t('auth.resend')
        }
        isDisabled={resendDelaySeconds > 0}
        isLoading={flow.pendingRequest === 'send'}
        onPress={flow.sendCode}
      />
      {flow.sentCodeCount > 1 && <Banner tone="success" message={t('auth.resent')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xl },
  code: {
    minHeight: 64,
    fontFamily: fonts.bold,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
