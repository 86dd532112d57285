import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../../../hooks/navigation';
import { Block } from '../../../../ui/layout';
import { Row } from '../../../../ui/Row';
import { SearchInput } from '../../../../ui/SearchInput';
import { Section } from '../../../../ui/Section';
import { StatusLabel } from '../../../../ui/StatusLabel';
import { CATALOGUE_CREDIT } from '../../data/cardCatalogue';
import type { CatalogueEntry } from '../../data/catalogueEntry';
import { getIssuerName, searchCatalogue } from '../../rules/catalogue';
import { describeFee } from '../../rules/catalogueText';
import type { RewardCard } from '../../rules/rewardTerms';
import { ExternalLinkRow } from './ExternalLinkRow';

interface CatalogueListProps {
  card: RewardCard;
  onSelect: (entry: CatalogueEntry) => void;
}

export function CatalogueList({ card, onSelect }: CatalogueListProps) {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const entries = searchCatalogue(searchText, card.account.issuerId);

  function selectEntry(entry: CatalogueEntry) {
    Keyboard.dismiss();
    onSelect(entry);
  }

  return (
    <>
      <Block>
        <SearchInput label="Search cards" value={searchText} onChange={setSearchText} />
      </Block>
      <FlashList
        // A new search starts at the top of its results.
        key={searchText}
        data={entries}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, index }) => (
          <>
            {item.issuerId === entries[index - 1]?.issuerId ? null : (
              <Section title={getIssuerName(item)} />
            )}
            <Row
              title={item.name}
              subtitle={describeFee(item)}
              trailing={
                item.id === card.catalogueId ? (
                  <StatusLabel label="Current" tone="accent" />
                ) : undefined
              }
              onPress={() => selectEntry(item)}
            />
          </>
        )}
        ListFooterComponent={
          <Section title={entries.length === 0 ? 'No card matches' : 'Not in the list?'}>
            <Row
              icon="pencil-outline"
              title="Enter its rewards yourself"
              onPress={() => navigation.popTo('RewardRules', { cardId: card.id })}
            />
            <ExternalLinkRow title={CATALOGUE_CREDIT.text} url={CATALOGUE_CREDIT.url} />
          </Section>
        }
      />
    </>
  );
}
