import { useEffect, useState } from 'react';

/** The players that exist now, oldest first. */
export const livePlayers = new Set();

/** Keeps the state and sends the events of expo-video's player, and plays nothing. */
class MockPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  listeners = new Set();

  constructor(source) {
    this.source = source;
    livePlayers.add(this);
  }

  addListener(eventName, callback) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(eventName, event) {
    for (const listener of this.listeners) {
      if (listener.eventName === eventName) listener.callback(event);
    }
  }

  setStatus(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  setPlaying(isPlaying) {
    if (!livePlayers.has(this)) throw new Error('The player is already released');
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.setStatus('readyToPlay');
  }

  release() {
    livePlayers.delete(this);
  }
}

export const createVideoPlayer = (source) => new MockPlayer(source);

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(source);
    configurePlayer(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = () => null;
