import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
    capturedTracks: MediaStreamTrack[];
  }
}

/** Allows for several rounds of the app's recovery on a loaded machine. */
export const MEDIA_TIMEOUT = { timeout: 90_000 };

/** Runs in the page, and exposes its connections and tracks on `window`. */
export function recordWebRtcObjects() {
  window.peerConnections = [];
  window.capturedTracks = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.peerConnections.push(this);
    }
  };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async ({ audio, video }) => {
    // A small, slow picture leaves the CPU to the tests that run in parallel.
    const stream = await getUserMedia({
      audio,
      video: video && { width: 320, height: 180, frameRate: 10 },
    });
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };
}

function countDecodedFrames(page: Page) {
  return page
    .getByRole('img', { name: 'Their video' })
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}

async function expectNewFrames(page: Page) {
  const initialCount = await countDecodedFrames(page);
  await expect
    .poll(() => countDecodedFrames(page), { timeout: 5000, intervals: [200] })
    .toBeGreaterThan(initialCount + 3);
}

/** Waits until the count of decoded frames in the remote tile rises on every page. */
export async function expectVideoFlow(...pages: Page[]) {
  // The count restarts if the connection is replaced, so each attempt reads it again.
  await Promise.all(pages.map((page) => expect(() => expectNewFrames(page)).toPass(MEDIA_TIMEOUT)));
}

export function getConnectionStats(page: Page) {
  return page.evaluate(async () => [...(await window.peerConnections.at(-1).getStats()).values()]);
}

/** Returns the kinds of the captured tracks that are neither disabled nor stopped. */
export function getActiveTrackKinds(page: Page) {
  return page.evaluate(() =>
    window.capturedTracks
      .filter(({ enabled, readyState }) => enabled && readyState === 'live')
      .map(({ kind }) => kind),
  );
}
