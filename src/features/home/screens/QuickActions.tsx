import { useAppNavigation } from '../../../hooks/navigation';
import { useAppContext } from '../../../hooks/useAppContext';
import { Button } from '../../../ui/Button';
import { Block, Inline } from '../../../ui/layout';

export function QuickActions() {
  const navigation = useAppNavigation();
  const { sms } = useAppContext().device;
  return (
    <Block>
      <Inline>
        <Button
          isExpanded
          icon="credit-card-check-outline"
          label="Best card"
          onPress={() => navigation.navigate('BestCard')}
        />
        <Button
          isExpanded
          variant="secondary"
          icon="plus"
          label="Add"
          accessibilityLabel="Add transaction"
          onPress={() => navigation.navigate('AddTransaction')}
        />
        {/* Without SMS, pasting is the main way to record an alert. */}
        {sms.isSupported ? null : (
          <Button
            isExpanded
            variant="secondary"
            icon="content-paste"
            label="Paste a message"
            onPress={() => navigation.navigate('PasteMessage')}
          />
        )}
      </Inline>
    </Block>
  );
}
