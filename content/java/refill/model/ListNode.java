package refill.model;

/** A node of a singly linked list, given to every solution. */
public class ListNode extends SerialNode {
  public int val;
  public ListNode next;

  public ListNode() {}

  public ListNode(int val) {
    this.val = val;
  }

  public ListNode(int val, ListNode next) {
    this.val = val;
    this.next = next;
  }
}
