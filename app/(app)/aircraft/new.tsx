import type { ReactNode } from 'react';
import { AircraftEditor } from '@/components/aircraft/AircraftEditor';

export default function NewAircraftScreen(): ReactNode {
  return <AircraftEditor />;
}
