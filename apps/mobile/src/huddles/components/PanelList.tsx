import { limits } from '@quintet/contracts';
import { AdvisorAvatar, ListGroup, ListRow, SectionLabel, Text, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function PanelList() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <SectionLabel>{t('huddles.form.panelTitle')}</SectionLabel>
      <ListGroup>
        {limits.AdvisorId.enum.map(advisorId => (
          <ListRow
            key={advisorId}
            leading={<AdvisorAvatar advisorId={advisorId} />}
            title={
              <>
                {t(`advisors.${advisorId}.name`)}{' '}
                <Text variant="smallStrong" color={advisorId}>
                  {t(`advisors.${advisorId}.role`)}
                </Text>
              </>
            }
            subtitle={t(`advisors.${advisorId}.stance`)}
            style={styles.row}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
