package refill.model;

/**
 * Gives a node a serial number as its hash code. With identity hash codes, the iteration order of
 * a HashMap keyed by nodes would differ between runs.
 */
public abstract class SerialNode {
  private static int nextSerialNumber;

  private final int serialNumber = nextSerialNumber++;

  /** Restarts the numbering, so that a test does not depend on the tests before it. */
  public static void resetSerialNumbers() {
    nextSerialNumber = 0;
  }

  @Override
  public int hashCode() {
    return serialNumber;
  }
}
