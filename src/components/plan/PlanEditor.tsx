import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { extensionsOf, moveOf, retracementsOf } from '../../domain/fibonacci';
import type { Swing } from '../../domain/swing';
import {
  formOfPlan,
  PLAN_PRICES,
  planFormSchema,
  type PlanForm,
  type TradePlan,
} from '../../domain/tradePlan';
import Button from '../common/Button';
import Card from '../common/Card';
import Segmented from '../common/Segmented';
import Text from '../common/Text';
import TextField from '../common/TextField';
import PlanPriceField from './PlanPriceField';
import PlanSummary from './PlanSummary';

const SIDES = [
  { value: 'long', label: 'Long' },
  { value: 'short', label: 'Short' },
] as const;

const BLANK = { entry: '', stop: '', target: '', risk: '' };

type Props = {
  plan?: TradePlan;
  /** What was typed when the sheet was last closed unsaved. */
  draft?: PlanForm;
  swing: Swing | null;
  currency: string;
  decimals: number;
  onDraft: (draft: PlanForm) => void;
  onSave: (plan: TradePlan) => void;
};

export default function PlanEditor({
  plan,
  draft,
  swing,
  currency,
  decimals,
  onDraft,
  onSave,
}: Props): ReactElement {
  const { getValues, handleSubmit, setValue, trigger, watch, formState } =
    useForm<PlanForm, unknown, TradePlan>({
      resolver: zodResolver(planFormSchema),
      defaultValues:
        draft ??
        (plan
          ? formOfPlan(plan, decimals)
          : { ...BLANK, side: swing?.trend === 'down' ? 'short' : 'long' }),
    });
  const { errors, isSubmitted } = formState;
  const values = watch();
  const complete = planFormSchema.safeParse(values).data;

  const levels = swing
    ? [...retracementsOf(moveOf(swing)), ...extensionsOf(moveOf(swing))]
    : [];

  function change(name: keyof PlanForm, value: string): void {
    setValue(name, value);
    onDraft(getValues());
    // One price can put another on the wrong side, so all are checked again.
    if (isSubmitted) {
      trigger();
    }
  }

  return (
    <>
      <Segmented
        label="Side"
        choices={SIDES}
        value={values.side}
        onChange={side => change('side', side)}
      />
      {PLAN_PRICES.map(({ name, label }) => (
        <PlanPriceField
          key={name}
          label={label}
          value={values[name]}
          error={errors[name]?.message}
          levels={levels}
          decimals={decimals}
          onChange={text => change(name, text)}
        />
      ))}
      <TextField
        label={currency ? `Amount to risk (${currency})` : 'Amount to risk'}
        inputMode="decimal"
        value={values.risk}
        error={errors.risk?.message}
        onChangeText={text => change('risk', text)}
      />
      {complete && (
        <Card>
          <PlanSummary plan={complete} />
        </Card>
      )}
      <Button
        label="Save plan"
        onPress={handleSubmit(valid => onSave(valid))}
      />
      <Text variant="caption" tone="muted">
        This is arithmetic, not advice. It leaves out fees, and a gap can carry
        a price past its stop.
      </Text>
    </>
  );
}
