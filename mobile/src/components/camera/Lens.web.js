import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import shutterService from '../../services/shutterService';

// A phone mutes the camera in a pocket, and takes a moment to give it back.
const UNMUTE_PATIENCE_MS = 2000;

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

const Lens = ({ ref, torch, onStatus, onLost }) => {
  const video = useRef(null);
  // Null until the browser has answered. Without a `track`, it refused.
  const [answer, setAnswer] = useState(null);
  const track = answer?.track;
  useImperativeHandle(ref, () => ({ shoot: () => shutterService.shoot(video.current) }), []);

  useEffect(() => {
    let closed = false;
    const opening = shutterService.open();
    const show = (stream) => {
      if (closed) return;
      onStatus('starting');
      setAnswer({ track: stream.getVideoTracks()[0] });
      video.current.srcObject = stream;
    };
    opening.then(show, ({ name }) => {
      if (closed) return;
      onStatus(name === 'NotAllowedError' ? 'denied' : 'broken');
      setAnswer({});
    });
    return () => {
      closed = true;
      opening.then(stop, () => {});
    };
  }, [onStatus]);

  useEffect(() => {
    // A camera that refuses these still takes photos.
    if (track) shutterService.adjust(track, torch).catch(() => {});
  }, [track, torch]);

  // A camera that is still live is kept, since opening it again may cost another question.
  useEffect(() => {
    if (!answer) return undefined;
    let timer;
    const revive = () => {
      clearTimeout(timer);
      if (document.hidden) return;
      if (track?.readyState !== 'live') return onLost();
      video.current.play().catch(() => {});
      timer = setTimeout(() => track.muted && onLost(), UNMUTE_PATIENCE_MS);
    };
    document.addEventListener('visibilitychange', revive);
    track?.addEventListener('ended', revive);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', revive);
      track?.removeEventListener('ended', revive);
    };
  }, [answer, track, onLost]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      style={WHOLE_PICTURE}
    />
  );
};

const WHOLE_PICTURE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

export default Lens;
