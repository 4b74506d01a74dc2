import { limits } from '@quintet/contracts';
import { Button, ListRow, Slider, space, Text } from '@quintet/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCapabilities } from '../../api/user';
import { useVoiceSample } from '../hooks/useVoiceSample';

const SPEED_STEP = 0.1;

interface VoiceSpeedRowProps {
  savedSpeed: number;
  isDisabled: boolean;
  onSave: (speed: number) => void;
}

export function VoiceSpeedRow({ savedSpeed, isDisabled, onSave }: VoiceSpeedRowProps) {
  const { t } = useTranslation();
  const hasVoice = useCapabilities().data?.voice ?? true;
  const sample = useVoiceSample();
  const [draggedSpeed, setDraggedSpeed] = useState<number | null>(null);
  const speed = draggedSpeed ?? savedSpeed;
  const isPlaying = sample.status === 'playing';
  const formatSpeed = (value: number) => t('settings.speedValue', { speed: value.toFixed(1) });

  function saveSpeed(newSpeed: number) {
    setDraggedSpeed(null);
    onSave(newSpeed);
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon="speedometer"
        title={t('settings.voiceSpeed')}
        subtitle={hasVoice ? undefined : t('settings.noVoice')}
        style={styles.heading}
        trailing={
          <Text variant="bodyStrong" color="accent" isTabular>
            {formatSpeed(speed)}
          </Text>
        }
      />
      <View style={styles.range}>
        <Text variant="meta" color="textMuted">
          {formatSpeed(limits.VoiceSpeed.minimum)}
        </Text>
        <Slider
          {...limits.VoiceSpeed}
          label={t('settings.voiceSpeed')}
          value={speed}
          valueText={formatSpeed(speed)}
          step={SPEED_STEP}
          isDisabled={isDisabled}
          onValueChange={setDraggedSpeed}
          onCommit={saveSpeed}
          style={styles.slider}
        />
        <Text variant="meta" color="textMuted">
          {formatSpeed(limits.VoiceSpeed.maximum)}
        </Text>
      </View>
      {hasVoice && (
        <Button
          variant="text"
          isCompact
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? t('settings.stopSample') : t('settings.playSample')}
          isDisabled={isDisabled}
          onPress={isPlaying ? sample.stop : () => void sample.play(speed)}
          style={styles.sampleButton}
        />
      )}
      {sample.status === 'failed' && (
        <Text role="alert" variant="meta" color="danger" style={styles.error}>
          {t('errors.speech_unavailable')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.xs },
  heading: { minHeight: 0, paddingBottom: 0 },
  range: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  slider: { flex: 1 },
  sampleButton: { alignSelf: 'flex-start', marginLeft: space.xs, marginTop: -space.xs },
  error: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
