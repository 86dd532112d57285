import { Area, Bar, CartesianChart, Line, Pie, PolarChart } from 'victory-native';

// The canvases draw marks only. Labels and press targets are ordinary views, which a screen
// reader can reach. Coordinates are fractions of the plot, from 0 to 1.

const UNIT_DOMAIN: Record<'x' | 'y', [number, number]> = { x: [0, 1], y: [0, 1] };
const HIDDEN_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };
const PLOT_PROPS = { domain: UNIT_DOMAIN, xAxis: HIDDEN_AXIS, yAxis: [HIDDEN_AXIS] };
const BAR_CORNERS = { topLeft: 4, topRight: 4 };
const BAR_WIDTH_FRACTION = 0.62;
const MAX_BAR_WIDTH = 40;

export function BarCanvas({ bars }: { bars: readonly { height: number; color: string }[] }) {
  const data = bars.map(({ height }, index) => ({ x: (index + 0.5) / bars.length, y: height }));
  return (
    <CartesianChart {...PLOT_PROPS} data={data} xKey="x" yKeys={['y']}>
      {({ points, chartBounds, canvasSize }) =>
        points.y.map((point, index) => (
          <Bar
            key={index}
            points={[point]}
            chartBounds={chartBounds}
            color={bars[index]?.color}
            roundedCorners={BAR_CORNERS}
            barWidth={Math.min(
              MAX_BAR_WIDTH,
              (canvasSize.width / bars.length) * BAR_WIDTH_FRACTION,
            )}
          />
        ))
      }
    </CartesianChart>
  );
}

export function LineCanvas({ data, color }: { data: { x: number; y: number }[]; color: string }) {
  return (
    <CartesianChart {...PLOT_PROPS} data={data} xKey="x" yKeys={['y']}>
      {({ points, chartBounds }) => (
        <>
          <Area
            points={points.y}
            y0={chartBounds.bottom}
            curveType="stepAfter"
            color={color}
            opacity={0.12}
          />
          <Line
            points={points.y}
            curveType="stepAfter"
            color={color}
            strokeWidth={2}
            strokeJoin="round"
          />
        </>
      )}
    </CartesianChart>
  );
}

interface DonutCanvasProps {
  slices: { name: string; amount: number; color: string }[];
  innerRadius: number;
  gapColor: string;
}

export function DonutCanvas({ slices, innerRadius, gapColor }: DonutCanvasProps) {
  const angularInset = {
    angularStrokeWidth: slices.length > 1 ? 3 : 0,
    angularStrokeColor: gapColor,
  };
  return (
    <PolarChart data={slices} labelKey="name" valueKey="amount" colorKey="color">
      <Pie.Chart innerRadius={innerRadius} startAngle={-90}>
        {() => (
          <>
            <Pie.Slice />
            <Pie.SliceAngularInset angularInset={angularInset} />
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
