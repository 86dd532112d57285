import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getSettings } from '../../../db/settings';
import { useAction } from '../../../hooks/useAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Block, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { buyPro, refreshEntitlement, type PurchaseStatus } from '../purchases';
import { FREE_CUSTOM_RULE_LIMIT, type ProFeature } from '../rules/proFeatures';

const FEATURE_ROWS: Record<ProFeature, { icon: string; title: string; subtitle: string }> = {
  oneTapSave: {
    icon: 'gesture-tap',
    title: 'One-tap save',
    subtitle: 'Save a spend from its notification',
  },
  recurringDetection: {
    icon: 'autorenew',
    title: 'Find recurring payments',
    subtitle: 'Subscriptions and their price rises',
  },
  unlimitedRules: {
    icon: 'percent-outline',
    title: 'Unlimited reward rules',
    subtitle: `The free app allows ${FREE_CUSTOM_RULE_LIMIT} of your own`,
  },
  premiumThemes: {
    icon: 'palette-outline',
    title: 'Premium dark themes',
    subtitle: 'Midnight, Forest and Espresso',
  },
};

const STATUS_MESSAGES: Partial<Record<PurchaseStatus, string>> = {
  pending: 'Your payment is pending. Pro turns on by itself once the store confirms it.',
  none: 'This store account has not bought Pro.',
  unreachable: 'The store could not complete the request. Check your connection and try again.',
};

export function UpgradeScreen() {
  const { billing } = useAppContext().device;
  const isPro = useDatabaseQuery(getSettings<'entitlement'>, 'entitlement').data?.isPro;
  const { data: price } = useQuery({ queryKey: ['proPrice'], queryFn: billing.getProPrice });
  const { data: purchase } = useQuery({
    queryKey: ['proPurchase'],
    queryFn: billing.getProPurchase,
  });
  const [requestStatus, setRequestStatus] = useState<PurchaseStatus>();
  const buy = useAction(buyPro, { onSuccess: setRequestStatus });
  const restore = useAction(refreshEntitlement, { onSuccess: setRequestStatus });
  const status = requestStatus ?? purchase?.state;
  const message = status && !isPro ? STATUS_MESSAGES[status] : undefined;

  return (
    <Screen
      title="Pro"
      footer={
        isPro === false ? (
          <Stack>
            <Button
              label={price ? `Buy Pro for ${price}` : 'Buy Pro'}
              isPending={buy.isPending}
              onPress={() => buy.run()}
            />
            <Button
              label="Restore purchase"
              variant="text"
              isPending={restore.isPending}
              onPress={() => restore.run()}
            />
          </Stack>
        ) : undefined
      }
    >
      <Block gap="sm">
        <Text variant="figure">{isPro ? 'You have Pro' : 'Pay once, keep it'}</Text>
        <Text tone="muted">
          {isPro ? 'Thank you. ' : ''}Pro pays for an app that has no ads and sells no data.
        </Text>
      </Block>
      {message ? <Banner tone="dueSoon" message={message} /> : null}
      {Object.values(FEATURE_ROWS).map((row) => (
        <Row key={row.title} iconTone="accent" {...row} />
      ))}
    </Screen>
  );
}
