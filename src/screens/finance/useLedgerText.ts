import {useTranslation} from 'react-i18next';
import type {Tone} from '../../components';
import {useShop} from '../../context/shopContext';
import type {LedgerEntry} from '../../database/schema/ledger';
import {
  type AgeingBucket,
  countOverdueDays,
  getAgeingBucket,
} from '../../domain/ageing';
import type {BusinessDate} from '../../domain/dates';
import type {CashCategory} from '../../domain/ledger';
import type {EntrySummary} from '../../services/finance/ledgerEntries.service';
import type {OpenBill} from '../../services/finance/openBills.service';
import {joinParts} from '../../utils/text';

export const BUCKET_TONES: Record<AgeingBucket, Tone> = {
  notDue: 'success',
  upTo30: 'warning',
  upTo60: 'danger',
  upTo90: 'danger',
  over90: 'danger',
};

interface LedgerText {
  describeDueDate(dueDate: BusinessDate): {text: string; tone: Tone};
  getBillTitle(bill: Pick<OpenBill, 'documentNumber' | 'kind'>): string;
  getCategoryLabel(category: string): string;
  getEntryTitle(entry: LedgerEntry): string;
  getMethodLabel(entry: LedgerEntry): string | null;
  getPartyName(entry: EntrySummary): string | null;
}

/** Returns the functions that put entries, bills and due dates into words. */
export function useLedgerText(): LedgerText {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const getCategoryLabel = (category: string): string =>
    t([
      `finance.categories.${category as CashCategory}`,
      'finance.categories.other',
    ]);
  const getDueText = (dueDate: BusinessDate): string => {
    if (dueDate < today) {
      return t('finance.due.overdue', {
        count: countOverdueDays(dueDate, today),
      });
    }
    return dueDate === today
      ? t('finance.due.today')
      : t('finance.due.later', {date: formatter.formatDate(dueDate)});
  };
  return {
    describeDueDate: dueDate => ({
      text: getDueText(dueDate),
      tone: BUCKET_TONES[getAgeingBucket(dueDate, today)],
    }),
    getBillTitle: ({documentNumber, kind}) =>
      documentNumber ?? t(`finance.kinds.${kind}`),
    getCategoryLabel,
    getEntryTitle({kind, category, reversesId}) {
      const hasCategory = kind === 'income' || kind === 'expense';
      const title = joinParts(
        t(`finance.kinds.${kind}`),
        hasCategory && getCategoryLabel(category),
      );
      return reversesId ? t('finance.entry.reversalOf', {title}) : title;
    },
    getMethodLabel: ({paymentMethod}) =>
      paymentMethod && t(`common.paymentMethods.${paymentMethod}`),
    getPartyName: ({partyType, partyId, partyName}) =>
      partyType === 'customer' && !partyId ? t('customers.walkIn') : partyName,
  };
}
