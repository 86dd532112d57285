import { useAppNavigation } from '../../../../hooks/navigation';
import type { Category } from '../../../../model/categories';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import type { RewardProgram } from '../../../../model/records/rewardProgram';
import { Row } from '../../../../ui/Row';
import type { CardRewards } from '../../queries/getCardRewards';
import { isBaseRule } from '../../rules/rewardTerms';
import {
  describeCap,
  describeMilestoneBonus,
  describeRule,
  listCategoryNames,
  PERIOD_PHRASES,
} from '../../rules/rewardText';
import { CapProgress } from './CapProgress';

function describeExclusions(program: RewardProgram, categories: readonly Category[]): string {
  return [
    ...listCategoryNames(program.excludedCategories, categories),
    ...program.excludedMerchants,
    ...(program.excludesAbroad ? ['Spend abroad'] : []),
  ].join(', ');
}

/** A card's rules, caps, milestones and exclusions. Each row opens its editor. */
export function RewardTermRows({ rewards }: { rewards: CardRewards }) {
  const navigation = useAppNavigation();
  const { card, categories } = rewards;
  const cardId = card.id;
  const exclusions = describeExclusions(card.rewardProgram, categories);
  const openProgramForm = () => navigation.navigate('RewardProgramForm', { cardId });
  return (
    <>
      {rewards.rules.map(({ rule, capBalance }) => (
        <Row
          key={rule.id}
          {...describeRule(rule, categories)}
          onPress={() =>
            navigation.navigate('RewardRuleForm', {
              cardId,
              ruleId: rule.id,
              isBaseRate: isBaseRule(rule),
            })
          }
        >
          {capBalance ? <CapProgress {...capBalance} /> : null}
        </Row>
      ))}
      {rewards.programCaps.map(({ cap, remaining }) => (
        <Row
          key={cap.id}
          title={`Cap on ${listCategoryNames(cap.categories, categories).join(', ') || 'all spend'}`}
          subtitle={describeCap(cap)}
          onPress={openProgramForm}
        >
          {remaining < cap.limit ? <CapProgress cap={cap} remaining={remaining} /> : null}
        </Row>
      ))}
      {rewards.milestones.map(({ milestone, remainingSpend, endsOn }) => (
        <Row
          key={milestone.id}
          title={`${formatRupees(milestone.spendTarget)} ${PERIOD_PHRASES[milestone.period]} earns ${describeMilestoneBonus(milestone)}`}
          subtitle={
            remainingSpend > 0
              ? `${formatRupees(remainingSpend)} more by ${formatDayAndMonth(endsOn)}`
              : 'Reached'
          }
          subtitleTone={remainingSpend > 0 ? 'muted' : 'moneyIn'}
          onPress={openProgramForm}
        />
      ))}
      {exclusions && rewards.rules.length > 0 ? (
        <Row title="Earns nothing" subtitle={exclusions} onPress={openProgramForm} />
      ) : null}
    </>
  );
}
