import { WEATHER_TIMEOUT_MS } from '#store/weather/refreshWeather.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { SECOND } from '@checkride/core/time';
import { formatReportTime, type AirportWeather } from '@checkride/core/weather';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { RefreshProblem } from '../useWeatherRefresh.ts';

const PROBLEMS: Record<RefreshProblem, { title: string; message: string }> = {
  offline: { title: 'Offline', message: 'Reports refresh as soon as you are connected.' },
  timeout: {
    title: 'Timed out',
    message: `The weather server did not answer within ${WEATHER_TIMEOUT_MS / SECOND} seconds.`,
  },
  unreachable: { title: 'No connection', message: 'The weather server could not be reached.' },
  'server-error': { title: 'Server error', message: 'The weather server could not send reports.' },
  'not-saved': { title: 'Not updated', message: 'This device could not store the new reports.' },
};

interface Props {
  problem: RefreshProblem;
  weather: AirportWeather | undefined;
  now: number;
  onRetry: () => void;
}

export function ProblemBanner({ problem, weather, now, onRetry }: Props): ReactNode {
  const { title, message } = PROBLEMS[problem];
  const withCache = weather && `${title} — data from ${formatReportTime(weather.receivedAt, now)}`;
  return problem === 'offline' ? (
    <Banner
      tone="caution"
      icon={WifiOff}
      title={withCache ?? 'Connect to load weather'}
      message={message}
    />
  ) : (
    <Banner tone="caution" title={withCache ?? title} message={message}>
      <Button variant="outlined" label="Retry" onPress={onRetry} />
    </Banner>
  );
}
