import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { ChosenIndicator } from '../../../domain/chart/content';
import {
  defaultParameters,
  parametersSchema,
} from '../../../domain/indicators';
import Button from '../../common/Button';
import FormField from '../../common/FormField';

type Props = {
  chosen: ChosenIndicator;
  onSave: (parameters: number[]) => void;
};

export default function PeriodsForm({
  chosen: { indicator, parameters },
  onSave,
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ values: parametersSchema(indicator) })),
    defaultValues: { values: parameters.map(String) },
  });
  return (
    <>
      {indicator.parameters.map(({ label, step }, index) => (
        <FormField
          key={label}
          control={control}
          name={`values.${index}`}
          label={label}
          inputMode={step < 1 ? 'decimal' : 'numeric'}
          selectTextOnFocus
        />
      ))}
      <Button
        label="Save"
        onPress={handleSubmit(({ values }) => onSave(values))}
      />
      <Button
        kind="quiet"
        label="Use the defaults"
        onPress={() => onSave(defaultParameters(indicator))}
      />
    </>
  );
}
