export const accountErrors = {
  orderOutForDelivery:
    "An order is out for delivery, and the courier needs your address. You can delete your account once it is delivered or refused.",
} as const;
