export const withIsoCreatedAt = <Row extends { createdAt: Date }>({ createdAt, ...rest }: Row) => ({
  ...rest,
  createdAt: createdAt.toISOString(),
});
