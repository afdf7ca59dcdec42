import { formatSpec } from '@sikka/contract/formatSpecs';
import { carSpecs } from '@sikka/contract/specs';
import {
  isAuxiliaryField,
  isChoiceField,
  type ColumnField,
  type RowIssue,
  type StockField,
} from '@sikka/contract/stock';
import { choicesOf, type Choice } from '@sikka/contract/vocabulary';
import { leftToRight, useWords } from '../../i18n/format';
import { errorText, problemText } from '../../i18n/wording';
import type { RequestError } from '../../services/requestError';

/** Formats the fields, values and issues of a preview in the reader's language. */
export function useStockText() {
  const { t, format } = useWords();

  const formatField = (field: ColumnField) =>
    isAuxiliaryField(field) ? t(`stock.fields.${field}`) : t(`specs.${field}`);

  function formatValue(field: StockField, value: string | number | null) {
    if (value === null || value === '') return t('specs.notStated');
    if (isChoiceField(field)) return format.label(field, value as Choice<typeof field>);
    if (field === 'priceAed') return format.aed(Number(value));
    if (field === 'mileageKm') return format.km(Number(value));
    const spec = carSpecs.find(({ name }) => name === field);
    if (spec) return formatSpec(spec, { [field]: value }, format.language) ?? '';
    return field === 'vin' ? leftToRight(String(value)) : String(value);
  }

  function formatReason({ code, field, value = '' }: RowIssue) {
    if (code === 'notAChoice' && field && isChoiceField(field)) {
      const options = choicesOf(field).map(choice => format.label(field, choice));
      return t('stock.unknownChoice', { options: options.join(t('stock.listSeparator')) });
    }
    if (code === 'notANumber') return t('stock.notOneNumber');
    return problemText(code).replace('{{value}}', () => value);
  }

  function formatIssue(issue: RowIssue) {
    const { field, value } = issue;
    const reason = formatReason(issue);
    return field ? t('stock.cellIssue', { field: formatField(field), value, reason }) : reason;
  }

  const formatFileError = (error: RequestError) =>
    errorText(error).replace('{{line}}', error.fields?.line ?? '');

  return { formatField, formatValue, formatIssue, formatFileError };
}
