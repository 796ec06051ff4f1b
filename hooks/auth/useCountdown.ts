import { useEffect, useState } from 'react';

type Countdown = { remainingSeconds: number; restart: () => void };

export function useCountdown(durationSeconds: number): Countdown {
  // Timers pause while the user is in their mail app, so the elapsed time comes from the clock.
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.round((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
