import { Button, Card, Icon, Text, space, useIsLargeText } from '@quintet/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { formatCreditTime, type Offer } from '../offers';

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

function OfferCard({ offer, isSelected, onSelect }: OfferCardProps) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const price = (
    <Text variant="bodyStrong" isTabular>
      {offer.displayPrice}
    </Text>
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={onSelect}
      style={styles.card}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('common.creditCount', { count: offer.creditCount })}</Text>
        <Text variant="meta" color="textMuted">
          {t('credits.packs.time', { time: formatCreditTime(offer.creditCount) })}
        </Text>
        {isStacked && price}
      </View>
      {!isStacked && price}
    </Card>
  );
}

interface OfferListProps {
  offers: readonly Offer[];
  isBuying: boolean;
  onBuy: (packId: string) => void;
  /** Drawn directly above the Buy button, where the user is looking. */
  notice: ReactNode;
}

export function OfferList({ offers, isBuying, onBuy, notice }: OfferListProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedPackId, setSelectedPackId] = useState<string>();
  const selectedOffer = offers.find(offer => offer.packId === selectedPackId) ?? offers[0];
  if (!selectedOffer) return null;
  const credits = t('common.creditCount', { count: selectedOffer.creditCount });

  return (
    <>
      <View role="radiogroup" aria-label={t('credits.packs.label')} style={styles.offers}>
        {offers.map(offer => (
          <OfferCard
            key={offer.packId}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedPackId(offer.packId)}
          />
        ))}
      </View>
      {notice}
      <Button
        label={t('credits.packs.buy', { credits })}
        isDisabled={!isOnline}
        isLoading={isBuying}
        onPress={() => onBuy(selectedOffer.packId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
});
