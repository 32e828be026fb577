import { Component, type ReactNode } from "react";
import { Failure } from "../components/notice/Failure";
import { Frame } from "../components/screen/Frame";
import { t } from "../locales";

type Props = { children: ReactNode };
type State = { failed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Frame>
        <Failure
          title={t("errors.unexpectedTitle")}
          message={t("errors.untouched")}
          onRetry={() => this.setState({ failed: false })}
        />
      </Frame>
    );
  }
}
