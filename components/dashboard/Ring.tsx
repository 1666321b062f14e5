import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

const THICKNESS = 26;
/** Between two arcs, in points. */
const SEAM = 2;

type Arc = { share: number; color: string };

type Props = { size: number; arcs: readonly Arc[] };

/** The donut's arcs, clockwise from the top. Their shares add up to 1. */
export function Ring({ size, arcs }: Props): ReactNode {
  const centre = size / 2;
  const radius = centre - THICKNESS / 2;
  const pointAt = (turn: number): string =>
    [Math.sin(turn * 2 * Math.PI), -Math.cos(turn * 2 * Math.PI)]
      .map((reach) => (centre + radius * reach).toFixed(2))
      .join(' ');

  function pathOf(share: number, index: number): string {
    const start = arcs.slice(0, index).reduce((turn, arc) => turn + arc.share, 0);
    const seam = Math.min(SEAM / (2 * Math.PI * radius), share / 2);
    const isLong = Number(share - seam > 0.5);
    return `M ${pointAt(start + seam / 2)} A ${radius} ${radius} 0 ${isLong} 1 ${pointAt(start + share - seam / 2)}`;
  }

  return (
    <Svg testID="donut" width={size} height={size} fill="none" strokeWidth={THICKNESS}>
      {arcs.map(({ share, color }, index) =>
        share === 1 ? (
          <Circle key={index} cx={centre} cy={centre} r={radius} stroke={color} />
        ) : (
          <Path key={index} d={pathOf(share, index)} stroke={color} />
        ),
      )}
    </Svg>
  );
}
