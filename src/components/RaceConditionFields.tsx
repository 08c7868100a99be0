import { useController } from 'react-hook-form';

import { findOnlySurface, getCommonDistances, listCourseSurfaces } from '@/domain/commonDistances';
import type { RaceDetails } from '@/domain/race';
import type { RaceFormInput } from '@/domain/raceForm';

import { DistanceField } from './DistanceField';
import { SurfaceField } from './SurfaceField';

type ConditionsInput = Pick<RaceFormInput, 'surface' | 'distance'>;

interface RaceConditionFieldsProps {
  /** Supplies the course, and the values that apply while a field is blank. */
  details: RaceDetails;
  hasShortcuts: boolean;
}

/** The surface and distance fields of the enclosing form. A course with one surface does not ask. */
export function RaceConditionFields({ details, hasShortcuts }: RaceConditionFieldsProps) {
  const { courseId } = details;
  const { field: surfaceField, fieldState: surfaceState } = useController<
    ConditionsInput,
    'surface'
  >({ name: 'surface' });
  const { field: distanceField, fieldState: distanceState } = useController<
    ConditionsInput,
    'distance'
  >({ name: 'distance' });
  const { ref: surfaceRef, value: selectedSurface, onChange: setSurface } = surfaceField;
  const { ref: distanceRef, value: distanceText, onChange: setDistanceText } = distanceField;
  const onlySurface = findOnlySurface(courseId);
  const surface = onlySurface ?? selectedSurface ?? details.surface;

  return (
    <>
      {onlySurface === null && (
        <SurfaceField
          ref={surfaceRef}
          surfaces={listCourseSurfaces(courseId)}
          surface={surface}
          onChange={setSurface}
          isInvalid={surfaceState.invalid}
        />
      )}
      <DistanceField
        ref={distanceRef}
        text={distanceText}
        onChangeText={setDistanceText}
        defaultDistanceM={details.distanceM}
        surface={surface}
        shortcuts={hasShortcuts ? getCommonDistances(courseId, surface) : []}
        isInvalid={distanceState.invalid}
      />
    </>
  );
}
