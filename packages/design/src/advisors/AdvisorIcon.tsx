import type { AdvisorId } from '@quintet/contracts';
import Svg, { Path } from 'react-native-svg';

/** Path data on a 24-unit grid. `solid` is filled as well as stroked. */
const PATHS: Record<AdvisorId, { outline: string; solid?: string }> = {
  skeptic: { outline: 'M16.8 10.4a6.4 6.4 0 1 1-12.8 0 6.4 6.4 0 0 1 12.8 0ZM15.2 15.2l5 5' },
  builder: {
    outline: 'M8.5 8.5 20 20M14.9 9.1 4 20M17.6 2.9a3.7 3.7 0 1 0 3.5 3.5',
    solid: 'M2.8 8.6 8.2 3.2h1.9v2.4l-5 5.3Z',
  },
  strategist: {
    outline: 'M6.5 21h11.5',
    solid: 'M8.4 17c.3-3 4-4.2 4.4-8.2L7.3 11.7 5.8 10l4-4.6.3-2.2 1.9 1.7c4.3.7 5.4 5.6 4.7 12.1Z',
  },
  humanist: {
    outline:
      'M12 20.2C6.5 16.3 3.2 13 3.2 9.2A4.6 4.6 0 0 1 12 7.3a4.6 4.6 0 0 1 8.8 1.9c0 3.8-3.3 7.1-8.8 11Z',
  },
  explorer: {
    outline: 'M21.2 12a9.2 9.2 0 1 1-18.4 0 9.2 9.2 0 0 1 18.4 0Z',
    solid: 'm15.3 8.7-2.2 4.4-4.4 2.2 2.2-4.4Z',
  },
};

interface AdvisorIconProps {
  advisorId: AdvisorId;
  size: number;
  color: string;
}

export function AdvisorIcon({ advisorId, size, color }: AdvisorIconProps) {
  const { outline, solid } = PATHS[advisorId];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={outline} fill="none" strokeWidth={2.1} />
      {solid && <Path d={solid} fill={color} strokeWidth={1.5} />}
    </Svg>
  );
}
