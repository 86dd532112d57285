import { useAppNavigation } from '../../../hooks/navigation';
import { useAction } from '../../../hooks/useAction';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { decideFlag } from '../actions/decideFlag';
import { dependsOnNotice, getGrievanceEmail } from '../rules/composeEmail';
import type { Flag } from '../rules/flags';

export function EmailSection({ flag }: { flag: Flag }) {
  const navigation = useAppNavigation();
  const decide = useAction(decideFlag);
  const address = getGrievanceEmail(flag.card);
  return (
    <Section
      title="Email"
      description="Sign it, and send it from the address that the bank has for you."
    >
      <Row
        title={address ?? 'No address is known'}
        subtitle={
          address
            ? 'Compare it with the address on your statement'
            : 'Add the grievance address from your statement'
        }
        onPress={() =>
          navigation.navigate('CardTerms', { cardId: flag.card.id, section: 'charges' })
        }
      />
      {dependsOnNotice(flag) ? (
        <SwitchRow
          label="I was not told of this charge"
          description="The email says so only if you turn this on"
          value={flag.decision.isNoticeDenied}
          onChange={(isNoticeDenied) => decide.run({ id: flag.id, isNoticeDenied })}
        />
      ) : null}
    </Section>
  );
}
