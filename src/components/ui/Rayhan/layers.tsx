import type { ReactNode } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

export type RayhanPose = "idle" | "thinking" | "happy" | "concerned";

interface LayerProps {
  pose: RayhanPose;
}

const CANVAS = { width: "100%", height: "100%", viewBox: "0 0 120 120" };
const FACE_COLOR = "#33221A";
const ROUND_STROKE = { fill: "none", strokeLinecap: "round" } as const;

const ARM_PATHS: Record<RayhanPose, string> = {
  idle: "M32 82Q22 86 22 96M88 80Q100 76 102 62",
  thinking: "M32 82Q22 86 22 96M88 82Q108 76 98 60",
  happy: "M32 80Q20 76 18 62M88 80Q100 76 102 62",
  concerned: "M32 82Q24 90 26 101M88 82Q96 90 94 101",
};

const MOUTH_PATHS: Record<RayhanPose, string> = {
  idle: "M53 93Q60 103 67 93Z",
  thinking: "M58 97a3 2.6 0 1 0 6 0a3 2.6 0 1 0-6 0Z",
  happy: "M51 92Q60 108 69 92Z",
  concerned: "M54 100Q60 91 66 100Q60 97 54 100Z",
};

function Leaf({
  transform,
  color,
}: {
  transform: string;
  color: string;
}): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M0 0C-11-4-13-19 0-30C13-19 11-4 0 0Z" fill={color} />
      <Path
        d="M0-2V-24"
        stroke="#FFFFFF"
        strokeOpacity={0.28}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function LeavesLayer({ pose }: LayerProps): ReactNode {
  const droopDegrees = pose === "concerned" ? 38 : 0;

  return (
    <Svg {...CANVAS}>
      <Path d="M60 58V38" stroke="#2F8A57" strokeWidth={4} {...ROUND_STROKE} />
      <Leaf
        color="#55A86B"
        transform={`translate(60 44) rotate(${-56 - droopDegrees}) scale(1.15)`}
      />
      <Leaf
        color="#86C384"
        transform={`translate(60 42) rotate(${48 + droopDegrees}) scale(1.3)`}
      />
      <Leaf
        color="#B4DC9E"
        transform="translate(60 38) rotate(-6) scale(0.8)"
      />
    </Svg>
  );
}

export function BodyLayer({ pose }: LayerProps): ReactNode {
  return (
    <Svg {...CANVAS}>
      <Ellipse cx={60} cy={113} rx={28} ry={3.5} opacity={0.12} />
      <Path
        d={ARM_PATHS[pose]}
        stroke="#C26A45"
        strokeWidth={6}
        {...ROUND_STROKE}
      />
      <Path
        d="M29 64H91L85 104Q84 112 75 112H45Q36 112 35 104Z"
        fill="#E58F66"
      />
      <Rect x={25} y={54} width={70} height={15} rx={7} fill="#D9805A" />
      <Ellipse cx={41} cy={94} rx={4.5} ry={3} fill="#F4B49A" />
      <Ellipse cx={79} cy={94} rx={4.5} ry={3} fill="#F4B49A" />
      <Path d={MOUTH_PATHS[pose]} fill={FACE_COLOR} />
      {pose === "concerned" && (
        <Path
          d="M43 78L51 75M77 78L69 75"
          stroke={FACE_COLOR}
          strokeWidth={1.8}
          {...ROUND_STROKE}
        />
      )}
    </Svg>
  );
}

export function EyesLayer({ pose }: LayerProps): ReactNode {
  return (
    <Svg {...CANVAS}>
      {pose === "happy" ? (
        <Path
          d="M43.5 86Q48 79 52.5 86M67.5 86Q72 79 76.5 86"
          stroke={FACE_COLOR}
          strokeWidth={2.6}
          {...ROUND_STROKE}
        />
      ) : (
        <G
          transform={pose === "thinking" ? "translate(2 -2)" : "translate(0 0)"}
        >
          <Ellipse cx={48} cy={85} rx={3.8} ry={5} fill={FACE_COLOR} />
          <Ellipse cx={72} cy={85} rx={3.8} ry={5} fill={FACE_COLOR} />
          <Circle cx={49.3} cy={83} r={1.4} fill="#FFFFFF" />
          <Circle cx={73.3} cy={83} r={1.4} fill="#FFFFFF" />
        </G>
      )}
    </Svg>
  );
}
