import { Button, Icon, space, Text, useTheme } from '@quintet/design';
import axios from 'axios';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface StandIns {
  isPanelScripted: boolean;
  isMailPrinted: boolean;
}

function TestLogin({ serverUrl }: { serverUrl: string }) {
  const [message, setMessage] = useState('No mail is sent');

  const showCode = () => {
    axios.get<{ code: string }>(`${serverUrl}/dev/sign-in-code`).then(
      response => setMessage(`Latest code: ${response.data.code}`),
      () => setMessage('Enter an email first')
    );
  };

  return (
    <>
      <Text variant="caption" color="textSecondary" aria-live="polite" selectable>
        {message}
      </Text>
      <Button label="Show test code" variant="text" isCompact onPress={showCode} />
    </>
  );
}

/** Names the dev server's stand-ins. It takes its own row, so it covers no control. */
export function DevBar({ serverUrl, isSignedIn }: { serverUrl: string; isSignedIn: boolean }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [standIns, setStandIns] = useState<StandIns | null>(null);

  useEffect(() => {
    axios.get<StandIns>(`${serverUrl}/dev/stand-ins`).then(
      response => setStandIns(response.data),
      // A production server has no such route, and no stand-in.
      () => setStandIns(null)
    );
  }, [serverUrl, isSignedIn]);

  if (!(isSignedIn ? standIns?.isPanelScripted : standIns?.isMailPrinted)) return null;
  return (
    <View
      role="contentinfo"
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceRaised, paddingBottom: Math.max(insets.bottom, space.xs) },
      ]}
    >
      <Icon name="flask-outline" size={14} color="textSecondary" />
      {isSignedIn ? (
        <Text variant="caption" color="textSecondary">
          Scripted panel: no AI model is connected
        </Text>
      ) : (
        <TestLogin serverUrl={serverUrl} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
});
