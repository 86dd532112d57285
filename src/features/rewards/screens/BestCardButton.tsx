import { useAppNavigation } from '../../../hooks/navigation';
import { Button } from '../../../ui/Button';

export function BestCardButton({ variant }: { variant: 'primary' | 'secondary' }) {
  const navigation = useAppNavigation();
  return (
    <Button
      isExpanded
      variant={variant}
      icon="credit-card-check-outline"
      label="Best card"
      onPress={() => navigation.navigate('BestCard')}
    />
  );
}
