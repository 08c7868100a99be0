import { Controller, useFormContext, useWatch } from 'react-hook-form';

import { DistanceField } from '@/components/DistanceField';
import { SurfaceField } from '@/components/SurfaceField';
import type { RaceFormInput } from '@/domain/formSchemas';

import { GradeField } from './GradeField';

export function RaceConditionFields() {
  const { control } = useFormContext<RaceFormInput>();
  const [courseId, surface] = useWatch({ control, name: ['courseId', 'surface'] });

  return (
    <>
      <Controller
        control={control}
        name="surface"
        render={({ field, fieldState }) => (
          <SurfaceField
            ref={field.ref}
            surface={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="distanceM"
        render={({ field, fieldState }) => (
          <DistanceField
            ref={field.ref}
            courseId={courseId}
            surface={surface}
            text={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <Controller
        control={control}
        name="grade"
        render={({ field }) => <GradeField grade={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
