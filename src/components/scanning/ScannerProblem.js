import { CameraProblem } from '../camera/CameraProblem';

export function ScannerProblem({ scanner: { camera } }) {
  return (
    <CameraProblem
      problem={camera.problem}
      message="Scanning needs the camera. You can type each AWB instead."
      onRetry={camera.restart}
    />
  );
}
