import type { Page } from '@playwright/test';

/** A camera that sees a dark sky. Call it before the app opens. */
export const fitStandInCamera = (page: Page) =>
  page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      canvas.getContext('2d')!.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.captureStream();
    };
  });

/** Holds the phone in portrait, with its camera at a magnetic bearing and an elevation. */
export const aimPhone = (
  page: Page,
  aim: { compassDeg: number; elDeg: number },
) =>
  page.evaluate(({ compassDeg, elDeg }) => {
    const sensor = window as { readings?: number };
    const angles = { alpha: 360 - compassDeg, beta: 90 + elDeg, gamma: 0 };
    clearInterval(sensor.readings);
    sensor.readings = window.setInterval(
      () =>
        dispatchEvent(
          new DeviceOrientationEvent('deviceorientationabsolute', angles),
        ),
      50,
    );
  }, aim);
