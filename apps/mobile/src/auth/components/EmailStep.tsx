import { limits } from '@quintet/contracts';
import { AdvisorRing, Banner, Button, Screen, space, Text, TextField } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Disclaimer } from '../../common/components/Disclaimer';
import type { SignOutReason } from '../authStore';
import type { SignInFlow } from '../hooks/useSignIn';
import { FORM_WIDTH } from './formWidth';

const MIN_RING_SIZE = 80;
const MAX_RING_SIZE = 264;

interface EmailStepProps {
  flow: SignInFlow;
  signOutReason: SignOutReason | null;
}

/** Takes the height that the form leaves, and gives way to the keyboard or to large text. */
function FlexibleRing() {
  const [height, setHeight] = useState(0);
  const size = Math.min(MAX_RING_SIZE, height - space.xl);
  return (
    <View style={styles.ringArea} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={styles.ring}>
        {size >= MIN_RING_SIZE && <AdvisorRing size={size} activeAdvisorId="strategist" />}
      </View>
    </View>
  );
}

export function EmailStep({ flow, signOutReason }: EmailStepProps) {
  const { t } = useTranslation();
  return (
    <Screen maxWidth={FORM_WIDTH} contentStyle={styles.content}>
      <Text variant="heading">{t('common.appName')}</Text>
      <FlexibleRing />
      <Text variant="display" headingLevel={1} maxFontSizeMultiplier={1.3}>
        {t('auth.headline')}
      </Text>
      <Text color="textSecondary">{t('auth.purpose')}</Text>
      {signOutReason === 'revoked' && <Banner message={t('errors.unauthorized')} />}
      {signOutReason === 'accountDeleted' && <Banner message={t('auth.accountDeleted')} />}
      <TextField
        label={t('auth.email')}
        isLabelHidden
        placeholder={t('auth.email')}
        value={flow.email}
        error={flow.error}
        onChangeText={flow.editEmail}
        onSubmitEditing={flow.sendCode}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="go"
        inputMode="email"
        maxLength={limits.Email.maxLength}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={flow.pendingRequest === 'send'}
        onPress={flow.sendCode}
      />
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: space.xl, paddingTop: space.xl },
  ringArea: { flexGrow: 1, maxHeight: MAX_RING_SIZE + 2 * space.xxxl },
  ring: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
