/** CrowdMap now draws the tools itself. */
export const MapTools: (props: {legendFolded: boolean}) => null = () => null;
