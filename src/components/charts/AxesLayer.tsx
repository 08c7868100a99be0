import { type ComponentProps, memo } from 'react';
import Svg from 'react-native-svg';

import { PlotAxes } from './PlotAxes';

/** The static layer of a chart whose marks are drawn again when the selection changes. */
export const AxesLayer = memo(function AxesLayer(props: ComponentProps<typeof PlotAxes>) {
  return (
    <Svg {...props.plot.size}>
      <PlotAxes {...props} />
    </Svg>
  );
});
