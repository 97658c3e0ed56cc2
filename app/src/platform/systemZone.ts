import { takeOffsetsFrom } from '@gut-diary/core/time/moment';
import { requireOptionalNativeModule } from 'expo';

const zone = requireOptionalNativeModule<{ offsetAt(at: number): number }>('SystemZone');

// Hermes remembers the zone's offset, and nothing tells it of a flight: https://github.com/facebook/hermes/issues/1751
if (zone) takeOffsetsFrom((at) => (Number.isFinite(at) ? zone.offsetAt(at) : NaN));
