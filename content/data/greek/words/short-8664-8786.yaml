- headword: λεηλατέω
  rank: 8664
  partOfSpeech: verb
  senses:
    - piller, faire du butin
- headword: ξιφήρης
  rank: 8665
  partOfSpeech: adjective
  principalParts: ξιφῆρες
  senses:
    - armé d'une épée
- headword: ἐνάρχομαι
  rank: 8666
  partOfSpeech: verb
  senses:
    - commencer
- headword: συνεισέρχομαι
  rank: 8667
  partOfSpeech: verb
  senses:
    - entrer avec
- headword: ἐπιλύω
  rank: 8668
  partOfSpeech: verb
  senses:
    - délier
    - résoudre, expliquer
- headword: πρυτανεία
  rank: 8670
  partOfSpeech: noun
  gender: feminine
  principalParts: πρυτανείας
  senses:
    - période où une tribu préside le Conseil
  descendants: [prytanie]
- headword: ὀλιγαρχικός
  rank: 8671
  partOfSpeech: adjective
  principalParts: ὀλιγαρχική, ὀλιγαρχικόν
  senses:
    - oligarchique
  descendants: [oligarchique]
- headword: ἀνάλωτος
  rank: 8672
  partOfSpeech: adjective
  principalParts: ἀνάλωτον
  senses:
    - imprenable
- headword: χρησμῳδέω
  rank: 8674
  partOfSpeech: verb
  senses:
    - rendre des oracles
- headword: ὀρνίθιον
  rank: 8675
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀρνιθίου
  senses:
    - petit oiseau
- headword: βουλευτικός
  rank: 8676
  partOfSpeech: adjective
  principalParts: βουλευτική, βουλευτικόν
  senses:
    - capable de délibérer
    - du Conseil
- headword: πλαδαρός
  rank: 8678
  partOfSpeech: adjective
  principalParts: πλαδαρά, πλαδαρόν
  senses:
    - humide, flasque
- headword: ἐκτιτρώσκω
  rank: 8679
  partOfSpeech: verb
  senses:
    - faire une fausse couche, faire avorter
  isRestricted: true
- headword: ἡμερότης
  rank: 8680
  partOfSpeech: noun
  gender: feminine
  principalParts: ἡμερότητος
  senses:
    - douceur
- headword: παρακινέω
  rank: 8681
  partOfSpeech: verb
  senses:
    - déranger, troubler
    - perdre la raison
- headword: ἐναταῖος
  rank: 8682
  partOfSpeech: adjective
  principalParts: ἐναταία, ἐναταῖον
  senses:
    - du neuvième jour
- headword: καταξηραίνω
  rank: 8684
  partOfSpeech: verb
  senses:
    - dessécher entièrement
- headword: σφαγῖτις
  rank: 8685
  partOfSpeech: noun
  gender: feminine
  principalParts: σφαγίτιδος
  senses:
    - veine jugulaire
- headword: χῖ
  rank: 8686
  partOfSpeech: noun
  gender: neuter
  senses:
    - khi (nom de la lettre χ)
  descendants: [chiasme]
- headword: συνδίδωμι
  rank: 8687
  partOfSpeech: verb
  senses:
    - contribuer
    - céder, s'affaisser
- headword: μετακοσμέω
  rank: 8688
  partOfSpeech: verb
  senses:
    - réorganiser, modifier
- headword: περιαγωγή
  rank: 8689
  partOfSpeech: noun
  gender: feminine
  principalParts: περιαγωγῆς
  senses:
    - rotation, détour
- headword: χοεύς
  rank: 8691
  partOfSpeech: noun
  gender: masculine
  principalParts: χοέως
  senses:
    - conge (mesure d'environ trois litres)
- headword: ἀντίτασις
  rank: 8693
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιτάσεως
  senses:
    - tension en sens contraire
- headword: ληθαργικός
  rank: 8694
  partOfSpeech: adjective
  principalParts: ληθαργική, ληθαργικόν
  senses:
    - atteint de léthargie
  descendants: [léthargique]
- headword: λιθάργυρος
  rank: 8695
  partOfSpeech: noun
  gender: feminine
  principalParts: λιθαργύρου
  senses:
    - oxyde de plomb
  descendants: [litharge]
- headword: ῥοφάνω
  rank: 8696
  partOfSpeech: verb
  senses:
    - avaler, absorber (variante de ῥοφέω)
- headword: φλεβώδης
  rank: 8697
  partOfSpeech: adjective
  principalParts: φλεβῶδες
  senses:
    - veineux
- headword: καρτερικός
  rank: 8701
  partOfSpeech: adjective
  principalParts: καρτερική, καρτερικόν
  senses:
    - endurant
- headword: ἀγροικία
  rank: 8702
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγροικίας
  senses:
    - rusticité, grossièreté
    - campagne
- headword: διομολογέω
  rank: 8703
  partOfSpeech: verb
  senses:
    - convenir, se mettre d'accord
- headword: ἔγγραφος
  rank: 8704
  partOfSpeech: adjective
  principalParts: ἔγγραφον
  senses:
    - écrit, inscrit
- headword: ῥαθυμέω
  rank: 8705
  partOfSpeech: verb
  senses:
    - être insouciant, se laisser aller
- headword: κατανέμω
  rank: 8706
  partOfSpeech: verb
  senses:
    - répartir, distribuer
- headword: συναγωνιστής
  rank: 8707
  partOfSpeech: noun
  gender: masculine
  principalParts: συναγωνιστοῦ
  senses:
    - compagnon de lutte, allié
- headword: συμμένω
  rank: 8709
  partOfSpeech: verb
  senses:
    - rester uni, durer
- headword: ὁρμητήριον
  rank: 8710
  partOfSpeech: noun
  gender: neuter
  principalParts: ὁρμητηρίου
  senses:
    - base d'opérations
    - stimulant
- headword: πολλαχόθεν
  rank: 8711
  partOfSpeech: adverb
  senses:
    - de plusieurs côtés
- headword: ὑφαντικός
  rank: 8712
  partOfSpeech: adjective
  principalParts: ὑφαντική, ὑφαντικόν
  senses:
    - qui concerne le tissage
- headword: ποτέρως
  rank: 8713
  partOfSpeech: adverb
  senses:
    - de laquelle des deux manières ?
- headword: ὁδοποιέω
  rank: 8715
  partOfSpeech: verb
  senses:
    - ouvrir une route
- headword: εὐκολία
  rank: 8716
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐκολίας
  senses:
    - humeur facile
    - aisance
- headword: ἀτακτέω
  rank: 8717
  partOfSpeech: verb
  senses:
    - être indiscipliné
- headword: μελανία
  rank: 8718
  partOfSpeech: noun
  gender: feminine
  principalParts: μελανίας
  senses:
    - noirceur
- headword: ἐπάρατος
  rank: 8719
  partOfSpeech: adjective
  principalParts: ἐπάρατον
  senses:
    - maudit
- headword: ὀσφραντός
  rank: 8720
  partOfSpeech: adjective
  principalParts: ὀσφραντή, ὀσφραντόν
  senses:
    - perceptible à l'odorat
- headword: φιλητός
  rank: 8721
  partOfSpeech: adjective
  principalParts: φιλητή, φιλητόν
  senses:
    - aimable, digne d'être aimé
- headword: φολιδωτός
  rank: 8722
  partOfSpeech: adjective
  principalParts: φολιδωτή, φολιδωτόν
  senses:
    - couvert d'écailles
  descendants: [pholidote]
- headword: ἐμπεριέχω
  rank: 8723
  partOfSpeech: verb
  senses:
    - contenir, englober
- headword: παρασπονδέω
  rank: 8725
  partOfSpeech: verb
  senses:
    - violer un traité
- headword: προσοχή
  rank: 8727
  partOfSpeech: noun
  gender: feminine
  principalParts: προσοχῆς
  senses:
    - attention
- headword: σύντριμμα
  rank: 8728
  partOfSpeech: noun
  gender: neuter
  principalParts: συντρίμματος
  senses:
    - fracture
    - ruine
- headword: ἑκατόνταρχος
  rank: 8729
  partOfSpeech: noun
  gender: masculine
  principalParts: ἑκατοντάρχου
  senses:
    - centurion
- headword: μεγιστάν
  rank: 8730
  partOfSpeech: noun
  gender: masculine
  principalParts: μεγιστᾶνος
  senses:
    - grand seigneur, dignitaire
- headword: εἰδικός
  rank: 8731
  partOfSpeech: adjective
  principalParts: εἰδική, εἰδικόν
  senses:
    - spécifique, particulier
- headword: αὐτομαθής
  rank: 8732
  partOfSpeech: adjective
  principalParts: αὐτομαθές
  senses:
    - qui a appris seul
- headword: ἀγνωμονέω
  rank: 8733
  partOfSpeech: verb
  senses:
    - agir sans égards, être ingrat
- headword: ἐμψύχω
  rank: 8734
  partOfSpeech: verb
  senses:
    - rafraîchir
- headword: ἀντιπαράστασις
  rank: 8735
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιπαραστάσεως
  senses:
    - réplique qui concède un point pour le contrer (en rhétorique)
  descendants: [antiparastase]
- headword: εἰλαπίνη
  rank: 8736
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰλαπίνης
  senses:
    - festin
- headword: ὠκύμορος
  rank: 8737
  partOfSpeech: adjective
  principalParts: ὠκύμορον
  senses:
    - voué à une mort rapide
    - qui tue vite
- headword: ἠριγένεια
  rank: 8738
  partOfSpeech: noun
  gender: feminine
  principalParts: ἠριγενείας
  senses:
    - fille du matin (épithète de l'Aurore)
- headword: ἀκήν
  rank: 8739
  partOfSpeech: adverb
  senses:
    - en silence
- headword: ἕκηλος
  rank: 8740
  partOfSpeech: adjective
  principalParts: ἕκηλον
  senses:
    - tranquille, à son aise
- headword: ἀφορμάω
  rank: 8741
  partOfSpeech: verb
  senses:
    - partir, s'élancer
- headword: ὀπωπή
  rank: 8742
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀπωπῆς
  senses:
    - vue, regard
- headword: τελεσφόρος
  rank: 8744
  partOfSpeech: adjective
  principalParts: τελεσφόρον
  senses:
    - qui accomplit, qui mène à terme
- headword: θαλάμη
  rank: 8747
  partOfSpeech: noun
  gender: feminine
  principalParts: θαλάμης
  senses:
    - gîte, tanière
- headword: μεταπρέπω
  rank: 8748
  partOfSpeech: verb
  senses:
    - se distinguer parmi
- headword: ἐγκονέω
  rank: 8749
  partOfSpeech: verb
  senses:
    - se hâter, s'empresser
- headword: χθαμαλός
  rank: 8750
  partOfSpeech: adjective
  principalParts: χθαμαλή, χθαμαλόν
  senses:
    - bas, au ras du sol
- headword: ἀθέμιστος
  rank: 8751
  partOfSpeech: adjective
  principalParts: ἀθέμιστον
  senses:
    - sans loi, criminel
- headword: ἔγκατα
  rank: 8752
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐγκάτων
  senses:
    - entrailles (nom pluriel)
- headword: φαρμάσσω
  rank: 8753
  partOfSpeech: verb
  senses:
    - traiter par des drogues, ensorceler
    - tremper (un métal)
- headword: μόρσιμος
  rank: 8754
  partOfSpeech: adjective
  principalParts: μόρσιμον
  senses:
    - fixé par le destin
- headword: φύλοπις
  rank: 8756
  partOfSpeech: noun
  gender: feminine
  principalParts: φυλόπιδος
  senses:
    - mêlée, bataille
- headword: θεόθεν
  rank: 8760
  partOfSpeech: adverb
  senses:
    - de la part des dieux
- headword: πολύστονος
  rank: 8761
  partOfSpeech: adjective
  principalParts: πολύστονον
  senses:
    - qui cause bien des gémissements
    - affligé
- headword: δαφοινός
  rank: 8763
  partOfSpeech: adjective
  principalParts: δαφοινόν
  senses:
    - fauve, rouge sang
- headword: διαθρύπτω
  rank: 8764
  partOfSpeech: verb
  senses:
    - briser
    - amollir, gâter
- headword: περιβαίνω
  rank: 8765
  partOfSpeech: verb
  senses:
    - entourer, protéger
    - enfourcher
- headword: ὑψόθι
  rank: 8766
  partOfSpeech: adverb
  senses:
    - en haut
- headword: βέλεμνον
  rank: 8767
  partOfSpeech: noun
  gender: neuter
  principalParts: βελέμνου
  senses:
    - trait, flèche
  descendants: [bélemnite]
- headword: φαιδρύνω
  rank: 8769
  partOfSpeech: verb
  senses:
    - faire briller, nettoyer
    - réjouir
- headword: ἐπιτερπής
  rank: 8770
  partOfSpeech: adjective
  principalParts: ἐπιτερπές
  senses:
    - agréable, charmant
- headword: πολύπονος
  rank: 8771
  partOfSpeech: adjective
  principalParts: πολύπονον
  senses:
    - qui peine beaucoup
    - très pénible
- headword: ἄθικτος
  rank: 8772
  partOfSpeech: adjective
  principalParts: ἄθικτον
  senses:
    - intact
    - intouchable
- headword: ὄρφνη
  rank: 8773
  partOfSpeech: noun
  gender: feminine
  principalParts: ὄρφνης
  senses:
    - obscurité, nuit
- headword: ἰκτῖνος
  rank: 8775
  partOfSpeech: noun
  gender: masculine
  principalParts: ἰκτίνου
  senses:
    - milan (oiseau)
- headword: ἐπαναγκάζω
  rank: 8776
  partOfSpeech: verb
  senses:
    - contraindre
- headword: διαδρομή
  rank: 8777
  partOfSpeech: noun
  gender: feminine
  principalParts: διαδρομῆς
  senses:
    - course en tous sens
    - passage
- headword: εὐχέρεια
  rank: 8778
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐχερείας
  senses:
    - dextérité
    - légèreté, manque de scrupules
- headword: ἀκοινώνητος
  rank: 8779
  partOfSpeech: adjective
  principalParts: ἀκοινώνητον
  senses:
    - qui n'a pas de part
    - insociable
- headword: στερίσκω
  rank: 8780
  partOfSpeech: verb
  senses:
    - priver
- headword: ἐξασκέω
  rank: 8781
  partOfSpeech: verb
  senses:
    - exercer à fond
    - parer, équiper
- headword: συμπορεύομαι
  rank: 8782
  partOfSpeech: verb
  senses:
    - faire route ensemble
- headword: αὐχμώδης
  rank: 8783
  partOfSpeech: adjective
  principalParts: αὐχμῶδες
  senses:
    - sec, aride
    - sale
- headword: ἀλουσία
  rank: 8784
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλουσίας
  senses:
    - privation de bain, saleté
- headword: αὐτουργός
  rank: 8785
  partOfSpeech: adjective
  principalParts: αὐτουργόν
  senses:
    - qui travaille de ses mains
    - petit cultivateur (comme nom)
- headword: προκηρύσσω
  rank: 8786
  partOfSpeech: verb
  senses:
    - proclamer par un héraut
