import { useAppNavigation } from '../../../hooks/navigation';
import { useAppContext } from '../../../hooks/useAppContext';
import { Button } from '../../../ui/Button';
import { Block, Inline } from '../../../ui/layout';
import { BestCardButton } from '../../rewards/screens/BestCardButton';

export function QuickActions() {
  const navigation = useAppNavigation();
  const { sms } = useAppContext().device;
  return (
    <Block>
      <Inline>
        <BestCardButton variant="primary" />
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
