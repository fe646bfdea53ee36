import { useEffect, useId, useState } from 'react';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

const FAILURE_LABEL = 'No voice';
const FAILURE_DISPLAY_MS = 3000;

const APPEARANCES = {
  idle: { icon: Volume2, tone: 'accent' },
  speaking: { icon: Square, tone: 'accent', label: 'Stop' },
  failed: { icon: VolumeX, tone: 'warning', label: FAILURE_LABEL },
};

/** Speaks `spoken` on request, even when the pilot voice setting is off. */
export const ListenButton = ({
  spoken,
  label = 'Listen',
  compact = false,
  style,
  onSpeak,
}) => {
  const { pilotVoice } = useServices();
  const owner = useId();
  const [status, setStatus] = useState('idle');

  useEffect(() => () => pilotVoice.stop(owner), [owner, pilotVoice, spoken]);

  useAnnouncement(status === 'failed' ? FAILURE_LABEL : null);
  useEffect(() => {
    if (status === 'failed') {
      const timeoutId = setTimeout(() => setStatus('idle'), FAILURE_DISPLAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [status]);

  const handlePress = async () => {
    pilotVoice.stopAll();
    if (status !== 'speaking') {
      setStatus('speaking');
      onSpeak?.();
      const options = { owner, cancelOnPause: true };
      const { error } = await pilotVoice.speak(spoken, options);
      setStatus(error === 'voice_unavailable' ? 'failed' : 'idle');
    }
  };

  const { tone, ...appearance } = APPEARANCES[status];
  const props = { label, ...appearance, style, onPress: handlePress };
  return compact ? (
    <IconButton tone={tone} {...props} />
  ) : (
    <Button variant="ghost" {...props} />
  );
};
