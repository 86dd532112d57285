import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { Section } from '../../../../ui/Section';
import { TERMS_SECTIONS, type TermsSection } from '../forms/termsSections';

interface EditableSectionProps {
  cardId: string;
  section: TermsSection;
  children: ReactNode;
}

export function EditableSection({ cardId, section, children }: EditableSectionProps) {
  const navigation = useAppNavigation();
  const { title } = TERMS_SECTIONS[section];
  const action = {
    label: 'Edit',
    accessibilityLabel: `Edit ${title.toLowerCase()}`,
    onPress: () => navigation.navigate('CardTerms', { cardId, section }),
  };
  return (
    <Section title={title} action={action}>
      {children}
    </Section>
  );
}
