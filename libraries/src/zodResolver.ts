// Metro would load the CommonJS build, and with it a second React Hook Form.
export { zodResolver } from "@hookform/resolvers/zod";
