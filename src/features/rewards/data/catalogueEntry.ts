import type { BuiltInCategoryId } from '../../../model/categories';
import type { IsoDate } from '../../../model/dates';
import type { LoungeQuota } from '../../../model/records/lounge';
import type { Milestone, ProgramCap } from '../../../model/records/rewardProgram';
import type { RuleDefinition } from '../../../model/records/rewardRule';

/** A card product's published terms. Plain amounts are in rupees. An omitted term is unknown. */
export interface CatalogueEntry {
  /** The card's slug in the data set, with a suffix for each variant of one card. */
  id: string;
  name: string;
  issuerId: string;
  /** The issuer's page that the data set cites, and the date on which it checked the card. */
  sourceUrl: string;
  checkedOn: IsoDate;
  annualFee: number;
  isLifetimeFree?: true;
  waiverSpendTarget?: number;
  waiverExcludedCategories?: BuiltInCategoryId[];
  forexMarkupPercent?: number;
  /** The card may have no fuel waiver, so its issuer's entry in `DEFAULT_FUEL_BANDS` is not used. */
  skipsDefaultFuelWaiver?: true;
  domesticLounge?: LoungeQuota;
  internationalLounge?: LoungeQuota;
  /** The card, or its RuPay variant, can be linked to UPI. */
  supportsUpi: boolean;
  rules: RuleDefinition[];
  caps?: ProgramCap[];
  milestones?: Milestone[];
  excludedCategories: BuiltInCategoryId[];
  excludedMerchants?: string[];
  excludesAbroad?: true;
  /** The paise that a point is worth in each use. The first use is the default. */
  pointValuesByUse?: Record<string, number>;
  pointValidityMonths?: number;
  /** Tells the user which rewards the estimate omits or simplifies. */
  omissions?: string;
}
