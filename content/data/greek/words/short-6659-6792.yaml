- headword: εἰσδύνω
  rank: 6659
  partOfSpeech: verb
  senses:
    - pénétrer, se glisser dans
- headword: εἰσόκε
  rank: 6661
  partOfSpeech: conjunction
  senses:
    - jusqu'à ce que
    - tant que
- headword: ἀπειθής
  rank: 6663
  partOfSpeech: adjective
  principalParts: ἀπειθές
  senses:
    - désobéissant, indocile
- headword: πάρεδρος
  rank: 6664
  partOfSpeech: adjective
  principalParts: πάρεδρον
  senses:
    - assis auprès
    - assesseur (comme nom)
  descendants: [parèdre]
- headword: καταμέμφομαι
  rank: 6666
  partOfSpeech: verb
  senses:
    - blâmer, accuser
- headword: διαπρεπής
  rank: 6667
  partOfSpeech: adjective
  principalParts: διαπρεπές
  senses:
    - remarquable, distingué
- headword: ἄση
  rank: 6668
  partOfSpeech: noun
  gender: feminine
  principalParts: ἄσης
  senses:
    - dégoût, nausée
    - chagrin
- headword: παιδοποιέω
  rank: 6670
  partOfSpeech: verb
  senses:
    - avoir des enfants
- headword: ἐνυβρίζω
  rank: 6671
  partOfSpeech: verb
  senses:
    - insulter, outrager
- headword: πρόσθετος
  rank: 6673
  partOfSpeech: adjective
  principalParts: πρόσθετον
  senses:
    - ajouté, postiche
- headword: προσίσχω
  rank: 6674
  partOfSpeech: verb
  senses:
    - aborder
    - tenir contre, appliquer
- headword: εἱρκτή
  rank: 6675
  partOfSpeech: noun
  gender: feminine
  principalParts: εἱρκτῆς
  senses:
    - prison
- headword: κατακούω
  rank: 6676
  partOfSpeech: verb
  senses:
    - entendre distinctement
    - obéir
- headword: μεταπείθω
  rank: 6679
  partOfSpeech: verb
  senses:
    - faire changer d'avis
- headword: ἐμφέρω
  rank: 6681
  partOfSpeech: verb
  senses:
    - porter dans
    - être contenu dans (au passif)
- headword: παρακμάζω
  rank: 6682
  partOfSpeech: verb
  senses:
    - décliner, se faner
- headword: ἀφροδισιάζω
  rank: 6683
  partOfSpeech: verb
  senses:
    - avoir des relations sexuelles
  isRestricted: true
- headword: διαβιβρώσκω
  rank: 6684
  partOfSpeech: verb
  senses:
    - ronger, corroder
- headword: λειόω
  rank: 6685
  partOfSpeech: verb
  senses:
    - lisser
    - broyer finement
- headword: μίσθωσις
  rank: 6686
  partOfSpeech: noun
  gender: feminine
  principalParts: μισθώσεως
  senses:
    - location, bail
    - loyer
- headword: τυφόω
  rank: 6687
  partOfSpeech: verb
  senses:
    - aveugler d'orgueil
    - être égaré (au passif)
- headword: προσκτάομαι
  rank: 6688
  partOfSpeech: verb
  senses:
    - acquérir en plus
- headword: παρακατατίθεμαι
  rank: 6689
  partOfSpeech: verb
  senses:
    - confier en dépôt
- headword: ὀψοποιός
  rank: 6690
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀψοποιοῦ
  senses:
    - cuisinier
- headword: μιμητικός
  rank: 6691
  partOfSpeech: adjective
  principalParts: μιμητική, μιμητικόν
  senses:
    - imitatif, habile à imiter
  descendants: [mimétique]
- headword: καθεκτικός
  rank: 6693
  partOfSpeech: adjective
  principalParts: καθεκτική, καθεκτικόν
  senses:
    - capable de retenir
- headword: συμπαθέω
  rank: 6694
  partOfSpeech: verb
  senses:
    - compatir, éprouver la même chose
- headword: ἀπαγγελία
  rank: 6695
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπαγγελίας
  senses:
    - rapport, récit
- headword: κατακληρονομέω
  rank: 6697
  partOfSpeech: verb
  senses:
    - recevoir en héritage
    - donner en héritage
- headword: συγκατάθεσις
  rank: 6698
  partOfSpeech: noun
  gender: feminine
  principalParts: συγκαταθέσεως
  senses:
    - assentiment, approbation
- headword: ἐπιπλοκή
  rank: 6699
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιπλοκῆς
  senses:
    - entrelacement, liaison
- headword: παρόσον
  rank: 6700
  partOfSpeech: conjunction
  senses:
    - dans la mesure où
- headword: ἀπονεύρωσις
  rank: 6701
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπονευρώσεως
  senses:
    - extrémité tendineuse d'un muscle
  descendants: [aponévrose]
- headword: ἔντοσθε
  rank: 6702
  partOfSpeech: adverb
  senses:
    - à l'intérieur
- headword: ὄνειαρ
  rank: 6703
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀνείατος
  senses:
    - secours, profit
    - mets (au pluriel)
- headword: ἔσθω
  rank: 6704
  partOfSpeech: verb
  senses:
    - manger (forme poétique de ἐσθίω)
- headword: ἀπήμων
  rank: 6705
  partOfSpeech: adjective
  principalParts: ἀπῆμον
  senses:
    - sain et sauf
    - inoffensif, favorable
- headword: ἀνακλίνω
  rank: 6706
  partOfSpeech: verb
  senses:
    - coucher, appuyer
    - se mettre à table (au passif)
- headword: ἀνακαίω
  rank: 6708
  partOfSpeech: verb
  senses:
    - allumer
- headword: ὑδρεύω
  rank: 6709
  partOfSpeech: verb
  senses:
    - puiser de l'eau
- headword: προπίπτω
  rank: 6711
  partOfSpeech: verb
  senses:
    - tomber en avant
- headword: ἀκέομαι
  rank: 6712
  partOfSpeech: verb
  senses:
    - guérir, soigner
    - réparer
- headword: γεραίρω
  rank: 6714
  partOfSpeech: verb
  senses:
    - honorer, récompenser
- headword: ἀποκείρω
  rank: 6720
  partOfSpeech: verb
  senses:
    - tondre, couper
- headword: μετοικέω
  rank: 6723
  partOfSpeech: verb
  senses:
    - émigrer
    - vivre comme métèque
- headword: κλεῖθρον
  rank: 6725
  partOfSpeech: noun
  gender: neuter
  principalParts: κλείθρου
  senses:
    - verrou, barre de porte
- headword: πάλαισμα
  rank: 6727
  partOfSpeech: noun
  gender: neuter
  principalParts: παλαίσματος
  senses:
    - prise de lutte
    - ruse
- headword: κατασφάζω
  rank: 6728
  partOfSpeech: verb
  senses:
    - égorger, massacrer
- headword: σαθρός
  rank: 6729
  partOfSpeech: adjective
  principalParts: σαθρά, σαθρόν
  senses:
    - fêlé, en mauvais état
- headword: τᾶν
  rank: 6730
  partOfSpeech: interjection
  senses:
    - mon cher, mon ami (dans ὦ τᾶν)
- headword: ἔκθεσις
  rank: 6731
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκθέσεως
  senses:
    - exposé
    - abandon d'un enfant
- headword: διάβροχος
  rank: 6732
  partOfSpeech: adjective
  principalParts: διάβροχον
  senses:
    - trempé, humide
- headword: μονομαχέω
  rank: 6733
  partOfSpeech: verb
  senses:
    - se battre en combat singulier
- headword: συνηγορέω
  rank: 6734
  partOfSpeech: verb
  senses:
    - plaider pour, défendre
- headword: ὕπουλος
  rank: 6735
  partOfSpeech: adjective
  principalParts: ὕπουλον
  senses:
    - qui suppure sous la cicatrice
    - sournois, trompeur
- headword: ἱερόσυλος
  rank: 6736
  partOfSpeech: noun
  gender: masculine
  principalParts: ἱεροσύλου
  senses:
    - pilleur de temples, sacrilège
- headword: ταξίαρχος
  rank: 6737
  partOfSpeech: noun
  gender: masculine
  principalParts: ταξιάρχου
  senses:
    - commandant d'un corps d'infanterie
  descendants: [taxiarque]
- headword: καταβοάω
  rank: 6738
  partOfSpeech: verb
  senses:
    - crier contre, huer
- headword: παρακάθημαι
  rank: 6740
  partOfSpeech: verb
  senses:
    - être assis auprès de
- headword: ὀξύβαφον
  rank: 6741
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀξυβάφου
  senses:
    - saucière à vinaigre
    - petite mesure (environ 7 cl)
- headword: ἄφοδος
  rank: 6742
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφόδου
  senses:
    - départ, retraite
    - selles
- headword: διῶρυξ
  rank: 6743
  partOfSpeech: noun
  gender: feminine
  principalParts: διώρυχος
  senses:
    - canal, fossé
- headword: ξηραντικός
  rank: 6744
  partOfSpeech: adjective
  principalParts: ξηραντική, ξηραντικόν
  senses:
    - desséchant
- headword: κλυσμός
  rank: 6745
  partOfSpeech: noun
  gender: masculine
  principalParts: κλυσμοῦ
  senses:
    - lavement
- headword: διόρθωσις
  rank: 6746
  partOfSpeech: noun
  gender: feminine
  principalParts: διορθώσεως
  senses:
    - redressement, correction
- headword: ἄρσις
  rank: 6747
  partOfSpeech: noun
  gender: feminine
  principalParts: ἄρσεως
  senses:
    - action de lever
    - temps levé (en rythmique)
    - suppression
  descendants: [arsis]
- headword: ὑποχώρησις
  rank: 6748
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑποχωρήσεως
  senses:
    - retraite, recul
    - évacuation
- headword: ἀντιπράσσω
  rank: 6749
  partOfSpeech: verb
  senses:
    - agir contre, s'opposer
- headword: περιέπω
  rank: 6750
  partOfSpeech: verb
  senses:
    - entourer de soins
    - traiter
- headword: συνεθίζω
  rank: 6751
  partOfSpeech: verb
  senses:
    - habituer
- headword: ἀλεεινός
  rank: 6752
  partOfSpeech: adjective
  principalParts: ἀλεεινή, ἀλεεινόν
  senses:
    - chaud, ensoleillé
- headword: κεφαλαιώδης
  rank: 6753
  partOfSpeech: adjective
  principalParts: κεφαλαιῶδες
  senses:
    - sommaire
    - principal
- headword: συνδιατρίβω
  rank: 6754
  partOfSpeech: verb
  senses:
    - passer son temps avec
- headword: περίοικος
  rank: 6755
  partOfSpeech: adjective
  principalParts: περίοικον
  senses:
    - voisin
    - périèque (habitant libre non citoyen, à Sparte)
  descendants: [périèque]
- headword: συναναιρέω
  rank: 6756
  partOfSpeech: verb
  senses:
    - supprimer en même temps
- headword: ἀβελτερία
  rank: 6757
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀβελτερίας
  senses:
    - sottise, niaiserie
- headword: μεταδιώκω
  rank: 6758
  partOfSpeech: verb
  senses:
    - poursuivre, rechercher
- headword: ἄνοπλος
  rank: 6760
  partOfSpeech: adjective
  principalParts: ἄνοπλον
  senses:
    - sans armes
- headword: πρανής
  rank: 6761
  partOfSpeech: adjective
  principalParts: πρανές
  senses:
    - penché en avant, en pente
- headword: συμμεταβάλλω
  rank: 6762
  partOfSpeech: verb
  senses:
    - changer en même temps
- headword: ζῳοτοκέω
  rank: 6764
  partOfSpeech: verb
  morphology: { corpusLemma: ζωοτοκέω }
  senses:
    - être vivipare
- headword: ἐπιμόριος
  rank: 6765
  partOfSpeech: adjective
  principalParts: ἐπιμόριον
  senses:
    - qui contient un entier plus une de ses parties
- headword: ἀντιπίπτω
  rank: 6768
  partOfSpeech: verb
  senses:
    - s'opposer, résister
- headword: λῃστεύω
  rank: 6769
  partOfSpeech: verb
  senses:
    - vivre de brigandage, piller
- headword: ὑπερῷον
  rank: 6771
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑπερῴου
  senses:
    - étage, chambre haute
- headword: ἐξαίσιος
  rank: 6773
  partOfSpeech: adjective
  principalParts: ἐξαίσιον
  senses:
    - extraordinaire, démesuré
    - funeste
- headword: τεχνάομαι
  rank: 6775
  partOfSpeech: verb
  senses:
    - fabriquer avec art
    - machiner
- headword: νέατος
  rank: 6776
  partOfSpeech: adjective
  principalParts: νεάτη, νέατον
  senses:
    - dernier, le plus bas
- headword: ἄλυτος
  rank: 6777
  partOfSpeech: adjective
  principalParts: ἄλυτον
  senses:
    - indissoluble
    - irréfutable
- headword: κατακοσμέω
  rank: 6778
  partOfSpeech: verb
  senses:
    - mettre en ordre
    - orner
- headword: τρεισκαίδεκα
  rank: 6779
  partOfSpeech: numeral
  senses:
    - treize
- headword: κυδοιμός
  rank: 6780
  partOfSpeech: noun
  gender: masculine
  principalParts: κυδοιμοῦ
  senses:
    - tumulte du combat
- headword: κάρπωμα
  rank: 6781
  partOfSpeech: noun
  gender: neuter
  principalParts: καρπώματος
  senses:
    - offrande
    - fruit
- headword: κάτοχος
  rank: 6782
  partOfSpeech: adjective
  principalParts: κάτοχον
  senses:
    - retenu
    - possédé par un dieu
- headword: δρασμός
  rank: 6783
  partOfSpeech: noun
  gender: masculine
  principalParts: δρασμοῦ
  senses:
    - fuite
- headword: ἐμπλέκω
  rank: 6785
  partOfSpeech: verb
  senses:
    - entrelacer, impliquer
- headword: καταλήγω
  rank: 6786
  partOfSpeech: verb
  senses:
    - finir, se terminer
  descendants: [catalectique]
- headword: ἐξαναλίσκω
  rank: 6787
  partOfSpeech: verb
  senses:
    - dépenser entièrement, épuiser
- headword: ἀλαλάζω
  rank: 6789
  partOfSpeech: verb
  senses:
    - pousser le cri de guerre, crier
- headword: εὔστοχος
  rank: 6792
  partOfSpeech: adjective
  principalParts: εὔστοχον
  senses:
    - qui vise juste
    - sagace
