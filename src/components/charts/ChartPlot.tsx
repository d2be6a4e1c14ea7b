import type {ReactElement} from 'react';
import Svg from 'react-native-svg';
import {
  VictoryAxis,
  VictoryBar,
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

const MAX_BAR_WIDTH = 28;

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
        {...frame}
        dependentAxis
        crossAxis={false}
        offsetX={padding.left}
        tickValues={yTicks}
        tickFormat={yTicks.map(formatTick)}
        style={{
          axis: {stroke: 'none'},
          grid: {stroke: palette.chip},
          tickLabels: labelStyle,
        }}
      />
      <VictoryAxis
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
          {...frame}
          data={points}
          y="line"
          style={{data: {stroke: lineColor, strokeWidth: 2}}}
        />
      )}
      {selectedPoint?.line !== undefined && (
        <VictoryScatter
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
