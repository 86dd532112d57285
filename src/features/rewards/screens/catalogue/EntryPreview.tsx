import { useToday } from '../../../../hooks/useToday';
import { BUILT_IN_CATEGORIES } from '../../../../model/categories';
import { Row } from '../../../../ui/Row';
import { ValueRow } from '../../../../ui/ValueRow';
import type { CatalogueEntry } from '../../data/catalogueEntry';
import { describeFee, describeLounge } from '../../rules/catalogueText';
import { describeRule } from '../../rules/rewardText';
import { EntryNotes } from './EntryNotes';

export function EntryPreview({ entry }: { entry: CatalogueEntry }) {
  const today = useToday();
  const currentRules = entry.rules.filter(({ validUntil }) => (validUntil ?? today) >= today);
  const { forexMarkupPercent, domesticLounge, internationalLounge } = entry;
  return (
    <>
      {currentRules.map((rule, index) => (
        <Row key={index} {...describeRule(rule, BUILT_IN_CATEGORIES)} />
      ))}
      <ValueRow label="Fee" value={describeFee(entry)} />
      {forexMarkupPercent === undefined ? null : (
        <ValueRow label="Forex markup" value={`${forexMarkupPercent}%`} />
      )}
      {domesticLounge ? (
        <ValueRow label="Lounges in India" value={describeLounge(domesticLounge)} />
      ) : null}
      {internationalLounge ? (
        <ValueRow label="Lounges abroad" value={describeLounge(internationalLounge)} />
      ) : null}
      <EntryNotes entry={entry} />
    </>
  );
}
