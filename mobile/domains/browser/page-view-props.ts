export interface PageViewProps {
  url: string;
  /** Tells where the user has gone on to, where the platform reveals it. */
  onNavigate: (url: string) => void;
  onHandOver: () => void;
}
