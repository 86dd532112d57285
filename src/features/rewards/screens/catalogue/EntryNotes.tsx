import { formatDate } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { Banner } from '../../../../ui/Banner';
import { Row } from '../../../../ui/Row';
import { CATALOGUE_CREDIT } from '../../data/cardCatalogue';
import type { CatalogueEntry } from '../../data/catalogueEntry';
import { findDefaultFuelWaiver, getIssuerName } from '../../rules/catalogue';
import { ExternalLinkRow } from './ExternalLinkRow';

/** What the estimate for a catalogue card omits, and where its terms come from. */
export function EntryNotes({ entry }: { entry: CatalogueEntry }) {
  const lacksPointValue =
    !entry.pointValuesByUse && entry.rules.some(({ kind }) => kind === 'points');
  const fuelWaiver = findDefaultFuelWaiver(entry);
  const notes = [
    entry.omissions,
    lacksPointValue ? 'The bank publishes no value for a point, so set your own.' : undefined,
  ].filter((note) => note !== undefined);
  return (
    <>
      {notes.length > 0 ? <Banner message={notes.join(' ')} /> : null}
      <ExternalLinkRow
        title={`The bank’s terms, as of ${formatDate(entry.checkedOn)}`}
        url={entry.sourceUrl}
      />
      <ExternalLinkRow title={CATALOGUE_CREDIT.text} url={CATALOGUE_CREDIT.url} />
      {fuelWaiver ? (
        <Row
          title={`Fuel surcharge waiver on ${formatRupees(fuelWaiver.minimumAmount)} to ${formatRupees(fuelWaiver.maximumAmount)}`}
          subtitle={`A second-hand default for ${getIssuerName(entry)}, not from CreditParakh. You can correct it on the card.`}
        />
      ) : null}
    </>
  );
}
