import { type } from 'arktype';
import { uniqBy } from 'es-toolkit';

import { categorySchema, type Category, type CategoryId } from '../../../model/categories';
import { instantSchema } from '../../../model/dates';
import { formatForeignMoney, formatRupees, ZERO_PAISE } from '../../../model/money';
import type { AppNotification, NotificationAction } from '../../../model/notification';
import type { Transaction } from '../../../model/records/transaction';
import { getAlertId, type AlertKey } from '../../ledger/rules/capturedAlert';

const CATEGORY_COUNT = 5;
/** Android shows three actions, and "More" takes one on the first page. */
const FIRST_PAGE_CATEGORY_COUNT = 2;
const CATEGORY_ACTION_PREFIX = 'category:';

export const notificationOptionsSchema = type({
  categories: categorySchema.array(),
  hasOneTapSave: 'boolean',
});
export type NotificationOptions = typeof notificationOptionsSchema.infer;

/** Travels in the notification's data, so that redrawing it needs no database. */
const promptSchema = notificationOptionsSchema.merge({
  alertKey: { digest: 'string', receivedAt: instantSchema },
  title: 'string',
  body: 'string',
});
export type TransactionPrompt = typeof promptSchema.infer;

export interface TransactionSummary extends Pick<
  Transaction,
  'direction' | 'amount' | 'foreign' | 'merchant'
> {
  accountName: string;
  suggestedCategory: Category | undefined;
}

type PromptPage = 'start' | 'firstCategories' | 'moreCategories';

type PromptResponse =
  { type: 'showPage'; page: PromptPage } | { type: 'save'; category: CategoryId | null };

function formatTitle({ direction, amount, foreign, merchant }: TransactionSummary): string {
  const money =
    amount === null && foreign ? formatForeignMoney(foreign) : formatRupees(amount ?? ZERO_PAISE);
  const [verb, preposition] = direction === 'debit' ? ['paid', 'to'] : ['received', 'from'];
  return merchant ? `${money} ${verb} ${preposition} ${merchant}` : `${money} ${verb}`;
}

export function createPrompt(
  { digest, receivedAt }: AlertKey,
  summary: TransactionSummary,
  options: NotificationOptions,
): TransactionPrompt {
  const { suggestedCategory, accountName } = summary;
  const suggestions =
    suggestedCategory && suggestedCategory.id !== 'other' ? [suggestedCategory] : [];
  const categories = uniqBy([...suggestions, ...options.categories], ({ id }) => id);
  return {
    alertKey: { digest, receivedAt },
    title: formatTitle(summary),
    body: [...suggestions.map(({ name }) => name), accountName].join(' · '),
    categories: categories.slice(0, CATEGORY_COUNT),
    hasOneTapSave: options.hasOneTapSave,
  };
}

function listActions(prompt: TransactionPrompt, page: PromptPage): NotificationAction[] {
  if (page === 'start') {
    return [
      { id: 'save', title: 'Save', opensApp: !prompt.hasOneTapSave },
      { id: 'firstCategories', title: 'Category', opensApp: false },
    ];
  }
  const categoryActions = prompt.categories.map(({ id, name }) => ({
    id: CATEGORY_ACTION_PREFIX + id,
    title: name,
    opensApp: false,
  }));
  if (page === 'moreCategories') return categoryActions.slice(FIRST_PAGE_CATEGORY_COUNT);
  return [
    ...categoryActions.slice(0, FIRST_PAGE_CATEGORY_COUNT),
    { id: 'moreCategories', title: 'More', opensApp: false },
  ];
}

export function buildNotification(prompt: TransactionPrompt, page: PromptPage): AppNotification {
  return {
    id: getAlertId(prompt.alertKey),
    channel: 'transactions',
    title: prompt.title,
    body: prompt.body,
    actions: listActions(prompt, page),
    data: { prompt: JSON.stringify(prompt), route: JSON.stringify({ name: 'Review' }) },
  };
}

export function parsePrompt(data: AppNotification['data']): TransactionPrompt {
  return promptSchema.assert(JSON.parse(data.prompt ?? 'null'));
}

export function parseActionId(actionId: string | null): PromptResponse {
  if (actionId === 'firstCategories' || actionId === 'moreCategories') {
    return { type: 'showPage', page: actionId };
  }
  if (actionId === 'save') return { type: 'save', category: null };
  if (actionId?.startsWith(CATEGORY_ACTION_PREFIX)) {
    return { type: 'save', category: actionId.slice(CATEGORY_ACTION_PREFIX.length) };
  }
  throw new Error(`unknown actionId "${String(actionId)}"`);
}
