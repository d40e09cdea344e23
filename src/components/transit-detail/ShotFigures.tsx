import { memo } from 'react';

import type { Shot } from '@/astro/disc/shot';

import { CameraCard } from './CameraCard';
import { CertaintyCard } from './CertaintyCard';
import { QualityCard } from './QualityCard';
import { SkyCard } from './SkyCard';
import { TimingCard } from './TimingCard';

interface ShotFiguresProps {
  shot: Shot;
}

const Cards = ({ shot }: ShotFiguresProps) => (
  <>
    <TimingCard shot={shot} />
    <CertaintyCard shot={shot} />
    <QualityCard shot={shot} />
    <SkyCard shot={shot} />
    <CameraCard shot={shot} />
  </>
);

export const ShotFigures = memo(Cards);
