declare const unit: unique symbol;

/** A number that the compiler will not mix with another unit. Label one with `as Feet`. */
type Quantity<Unit extends string> = number & { readonly [unit]: Unit };

export type Feet = Quantity<'ft'>;
export type Meters = Quantity<'m'>;
export type NauticalMiles = Quantity<'NM'>;
export type Knots = Quantity<'kt'>;
export type DegreesTrue = Quantity<'°T'>;
export type DegreesMagnetic = Quantity<'°M'>;
