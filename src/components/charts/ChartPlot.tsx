import type {ReactElement} from 'react';
import Svg, {G, Line, Path, Text} from 'react-native-svg';
import {
  Bar,
  Curve,
  LineSegment,
  Point,
  VictoryAxis,
  VictoryBar,
  VictoryLabel,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';
import {useTheme} from '../../context/themeContext';
import {TONE_COLORS} from '../display/tones';
import type {ChartLayout, ChartPoint} from './chartLayout';

interface ChartPlotProps {
  points: ChartPoint[];
  layout: ChartLayout;
  width: number;
  height: number;
  selectedPoint: ChartPoint | undefined;
  formatTick(value: number): string;
}

const MAX_BAR_WIDTH = 24;

// Victory's defaults, `painted` and `stroke`, crash react-native-svg on Android.
const NON_INTERACTIVE_STYLE = {pointerEvents: 'none'} as const;

// Victory's default primitives add an `accessibilityHint` prop, which react-native-svg does not support.
const AXIS_COMPONENTS = {
  axisComponent: <LineSegment lineComponent={<Line />} />,
  gridComponent: <LineSegment lineComponent={<Line />} />,
  tickComponent: <LineSegment lineComponent={<Line />} />,
  tickLabelComponent: <VictoryLabel textComponent={<Text />} />,
};
const BAR_COMPONENTS = {dataComponent: <Bar pathComponent={<Path />} />};
const LINE_COMPONENTS = {
  dataComponent: <Curve pathComponent={<Path />} />,
  groupComponent: <G />,
};
const SCATTER_COMPONENTS = {dataComponent: <Point pathComponent={<Path />} />};

/** The only module that imports the chart library. Render it through `Chart`, which loads it on first use. */
export function ChartPlot({
  points,
  layout,
  width,
  height,
  selectedPoint,
  formatTick,
}: ChartPlotProps): ReactElement {
  const {palette} = useTheme();
  const {padding, domain, yTicks, labelledPoints} = layout;
  const frame = {width, height, padding, domain, standalone: false};
  const hasBars = points[0].bar !== undefined;
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    (0.7 * (width - padding.left - padding.right)) / points.length,
  );
  const lineColor = hasBars ? palette.foreground : palette.accent;
  const labelStyle = {
    fill: palette.muted,
    fontSize: 12,
    fontFamily: 'System, sans-serif',
    padding: 6,
  };
  const getLabelAnchor = (index: number): 'start' | 'middle' | 'end' => {
    // Under narrow bars, a centred first or last label would leave the chart.
    if (hasBars && barWidth === MAX_BAR_WIDTH) {
      return 'middle';
    }
    if (index === 0) {
      return 'start';
    }
    return index === labelledPoints.length - 1 ? 'end' : 'middle';
  };
  const getBarColor = ({barTone = 'accent'}: ChartPoint): string =>
    palette[TONE_COLORS[barTone].solid];

  return (
    <Svg width={width} height={height}>
      <VictoryAxis
        {...AXIS_COMPONENTS}
        {...frame}
        dependentAxis
        crossAxis={false}
        offsetX={padding.left}
        tickValues={yTicks}
        tickFormat={yTicks.map(formatTick)}
        style={{
          axis: {stroke: 'none'},
          grid: {...NON_INTERACTIVE_STYLE, stroke: palette.chip},
          tickLabels: labelStyle,
        }}
      />
      <VictoryAxis
        {...AXIS_COMPONENTS}
        {...frame}
        crossAxis={false}
        orientation="bottom"
        offsetY={padding.bottom}
        tickValues={labelledPoints.map(point => point.x)}
        tickFormat={labelledPoints.map(point => point.axisLabel)}
        style={{
          axis: {stroke: 'none'},
          tickLabels: {
            ...labelStyle,
            textAnchor: ({index}) => getLabelAnchor(Number(index)),
          },
        }}
      />
      {hasBars && (
        <VictoryBar
          {...BAR_COMPONENTS}
          {...frame}
          data={points.filter(point => point.bar !== 0)}
          y="bar"
          barWidth={barWidth}
          cornerRadius={{top: Math.min(3, barWidth / 2)}}
          style={{
            data: {
              fill: ({datum}) => getBarColor(datum),
              opacity: ({datum}) =>
                !selectedPoint || datum.x === selectedPoint.x ? 1 : 0.4,
            },
          }}
        />
      )}
      {points[0].line !== undefined && (
        <VictoryLine
          {...LINE_COMPONENTS}
          {...frame}
          data={points}
          y="line"
          style={{
            data: {...NON_INTERACTIVE_STYLE, stroke: lineColor, strokeWidth: 2},
          }}
        />
      )}
      {selectedPoint?.line !== undefined && (
        <VictoryScatter
          {...SCATTER_COMPONENTS}
          {...frame}
          data={[selectedPoint]}
          y="line"
          size={5}
          style={{data: {fill: lineColor}}}
        />
      )}
    </Svg>
  );
}
