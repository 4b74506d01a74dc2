import { limits } from '@quintet/contracts';
import { ListGroup, SectionLabel, space } from '@quintet/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdvisorListRow } from '../../common/components/AdvisorListRow';

export function PanelList() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <SectionLabel>{t('huddles.form.panelTitle')}</SectionLabel>
      <ListGroup>
        {limits.AdvisorId.enum.map(advisorId => (
          <AdvisorListRow key={advisorId} advisorId={advisorId} style={styles.row} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
