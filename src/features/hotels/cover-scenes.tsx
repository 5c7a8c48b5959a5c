/** The drawn covers besides the building, in a box of 400 by 150. A narrow crop shows only x = 150 to 250. */
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import {
  DECK,
  LANTERN,
  LEAF,
  LIGHT,
  LINEN,
  MARBLE,
  PATHWAY,
  PAVING,
  SLATE,
  WATER,
  type ScenePalette,
} from '@/theme/drawing-colors';

const SKYLINE = 'h14v-22h12v12h10v-28h14v18h9v-10h13v20h10v-34h12v26h12v-12h14v30z';

export function BedroomScene({ wall, wood, fabric, sky }: ScenePalette): ReactNode {
  return (
    <>
      <Rect width={400} height={150} fill={wall} />
      <Rect y={118} width={400} height={32} fill={wood} fillOpacity={0.75} />
      <Rect x={16} y={16} width={104} height={88} rx={2} fill={sky} />
      <Path d={`M8 104${SKYLINE}`} fill={SLATE} fillOpacity={0.3} />
      <Path d="M4 10h18v108H4zM114 10h18v108h-18z" fill={fabric} fillOpacity={0.9} />
      <Rect x={178} y={24} width={44} height={28} rx={2} fill={sky} stroke={wood} strokeWidth={2} />
      <Path d="M179 51l13-16l9 10l7-7l13 13z" fill={fabric} fillOpacity={0.7} />
      <Rect x={163} y={66} width={74} height={40} rx={5} fill={wood} />
      <Ellipse cx={200} cy={140} rx={70} ry={7} fill={SLATE} fillOpacity={0.2} />
      <Path d="M162 98h76l10 24v14h-96v-14z" fill={LINEN} />
      <Path d="M157 112h86l5 10v5h-96v-5z" fill={fabric} />
      <Rect x={168} y={84} width={30} height={16} rx={6} fill={LINEN} />
      <Rect x={202} y={84} width={30} height={16} rx={6} fill={LINEN} />
      <Path d="M167 0h1v48h-1zM232 0h1v48h-1zM330 70h2v52h-2z" fill={SLATE} />
      <Path d="M161 58l4-11h5l4 11zM226 58l4-11h5l4 11zM318 72l6-18h14l6 18z" fill={LIGHT} />
      <Path d="M278 126V96q0-8 8-8h20q8 0 8 8v30z" fill={fabric} />
      <Path d="M362 108h18l-3 18h-12z" fill={LINEN} />
      <Ellipse cx={371} cy={90} rx={13} ry={20} fill={LEAF} />
    </>
  );
}

export function CourtyardScene({ wood, fabric, sky }: ScenePalette): ReactNode {
  return (
    <>
      <Rect width={400} height={150} fill={sky} />
      <Path d="M40 50a34 30 0 0 1 68 0zM208 46a30 32 0 0 1 60 0zM300 50a26 22 0 0 1 52 0z" fill={LEAF} />
      <Rect y={52} width={400} height={80} fill={LINEN} />
      <Path d="M0 46h140l10-8h100l10 8h140v10H256l-8-7h-96l-8 7H0z" fill={SLATE} />
      <Path d="M144 56l8-7h96l8 7z" fill={LINEN} />
      <Circle cx={200} cy={98} r={36} fill={sky} stroke={wood} strokeWidth={4} />
      <Path d="M176 122v-22h48v22z" fill={fabric} />
      <Path d="M170 101q14-3 18-13h24q4 10 18 13z" fill={SLATE} />
      <Path d="M183 106h9v11h-9zM208 106h9v11h-9zM196 106h8v16h-8z" fill={LIGHT} />
      <Path d="M70 76h36v30H70zM294 76h36v30h-36z" fill={LIGHT} stroke={wood} strokeWidth={3} />
      <Ellipse cx={158} cy={68} rx={5} ry={7} fill={LANTERN} />
      <Ellipse cx={242} cy={68} rx={5} ry={7} fill={LANTERN} />
      <Rect y={126} width={400} height={24} fill={PAVING} />
      <Path d="M184 122h32l14 28h-60z" fill={PATHWAY} />
      <Path d="M130 130a16 16 0 0 1 32 0zM240 130a14 13 0 0 1 28 0zM16 130a20 18 0 0 1 40 0z" fill={LEAF} />
    </>
  );
}

export function LobbyScene({ wall, wood, fabric, sky }: ScenePalette): ReactNode {
  return (
    <>
      <Rect width={400} height={150} fill={wall} />
      <Path d="M40 112V52a30 30 0 0 1 60 0v60zM300 112V52a30 30 0 0 1 60 0v60z" fill={sky} />
      <Path d="M162 112V50a38 38 0 0 1 76 0v62z" fill={fabric} />
      <Path d="M122 0h14v112h-14zM264 0h14v112h-14z" fill={LINEN} fillOpacity={0.7} />
      <Rect y={112} width={400} height={38} fill={MARBLE} />
      <Path d="M180 126h40l22 24h-84z" fill={fabric} fillOpacity={0.55} />
      <Path d="M199.500 0h1v44h-1zM185.500 0h1v56h-1zM213.500 0h1v56h-1z" fill={LIGHT} />
      <Circle cx={200} cy={48} r={6} fill={LIGHT} />
      <Circle cx={186} cy={59} r={4.5} fill={LIGHT} />
      <Circle cx={214} cy={59} r={4.5} fill={LIGHT} />
      <Rect x={164} y={98} width={72} height={28} fill={wood} />
      <Rect x={160} y={94} width={80} height={5} rx={2} fill={LINEN} />
      <Ellipse cx={226} cy={80} rx={6} ry={8} fill={LEAF} />
      <Path d="M223 86h6v8h-6z" fill={LINEN} />
      <Path d="M44 130v-20q0-6 6-6h44q6 0 6 6v20zM300 130v-20q0-6 6-6h44q6 0 6 6v20z" fill={wood} />
    </>
  );
}

export function PoolScene({ fabric, sky }: ScenePalette): ReactNode {
  return (
    <>
      <Rect width={400} height={150} fill={sky} />
      <Circle cx={226} cy={34} r={12} fill={LINEN} fillOpacity={0.85} />
      <Path d={`M16 92${SKYLINE}M140 92${SKYLINE}M266 92${SKYLINE}`} fill={SLATE} fillOpacity={0.35} />
      <Rect y={90} width={400} height={16} fill={DECK} />
      <Rect y={104} width={400} height={46} fill={WATER} />
      <Path
        d="M30 118h60M120 134h50M176 116h44M206 138h40M290 122h70"
        stroke={LINEN}
        strokeOpacity={0.5}
        strokeWidth={2}
      />
      <Path d="M179 60h2v38h-2zM319 60h2v38h-2z" fill={SLATE} />
      <Path d="M156 64q24-24 48 0zM296 64q24-24 48 0z" fill={fabric} />
      <Path d="M190 84l10 9h26v5h-28l-11-11zM330 84l10 9h26v5h-28l-11-11z" fill={LINEN} />
      <Ellipse cx={60} cy={80} rx={18} ry={16} fill={LEAF} />
    </>
  );
}
