import { useState } from 'react';

import type { ScreenProps } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { QueryResult } from '../../../../ui/QueryResult';
import { Screen } from '../../../../ui/Screen';
import { Sheet } from '../../../../ui/Sheet';
import { applyCatalogueEntry } from '../../actions/applyCatalogueEntry';
import type { CatalogueEntry } from '../../data/catalogueEntry';
import { getRewardCard } from '../../queries/listRewardCards';
import { AnniversaryStep } from './AnniversaryStep';
import { CatalogueList } from './CatalogueList';
import { EntryPreview } from './EntryPreview';

export function CardCatalogueScreen({ navigation, route }: ScreenProps<'CardCatalogue'>) {
  const { cardId } = route.params;
  const query = useDatabaseQuery(getRewardCard, cardId);
  const [entry, setEntry] = useState<CatalogueEntry | null>(null);
  const [isAskingAnniversary, setIsAskingAnniversary] = useState(false);
  const apply = useAction(applyCatalogueEntry, {
    onSuccess() {
      setEntry(null);
      if (query.data?.anniversary) navigation.goBack();
      else setIsAskingAnniversary(true);
    },
  });

  if (isAskingAnniversary)
    return <AnniversaryStep cardId={cardId} onDone={() => navigation.goBack()} />;
  return (
    <Screen
      title={query.data ? `Which card is ${query.data.account.name}?` : 'Which card?'}
      isScrollable={false}
    >
      <QueryResult query={query}>
        {(card) => <CatalogueList card={card} onSelect={setEntry} />}
      </QueryResult>
      {entry ? (
        <Sheet
          isOpen
          title={entry.name}
          onClose={() => setEntry(null)}
          footer={
            <Button
              label="Use these terms"
              isPending={apply.isPending}
              onPress={() => apply.run({ cardId, catalogueId: entry.id })}
            />
          }
        >
          {query.data?.rules.some(({ isCustom }) => !isCustom) ? (
            <Banner
              tone="dueSoon"
              message="These replace the card’s terms and your corrections. Rules that you added stay."
            />
          ) : null}
          <EntryPreview entry={entry} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
