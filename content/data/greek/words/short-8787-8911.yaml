- headword: εὐμήκης
  rank: 8787
  partOfSpeech: adjective
  principalParts: εὔμηκες
  senses:
    - long, de haute taille
- headword: ἐπίστασις
  rank: 8788
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιστάσεως
  senses:
    - arrêt
    - attention
    - surveillance
- headword: ἀριστίνδην
  rank: 8789
  partOfSpeech: adverb
  senses:
    - selon la naissance, selon le mérite
- headword: ἀντικνήμιον
  rank: 8790
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀντικνημίου
  senses:
    - devant de la jambe, tibia
- headword: ὀνειροπολέω
  rank: 8791
  partOfSpeech: verb
  senses:
    - rêver
- headword: συνωμοσία
  rank: 8794
  partOfSpeech: noun
  gender: feminine
  principalParts: συνωμοσίας
  senses:
    - conjuration, complot
- headword: προβουλεύω
  rank: 8795
  partOfSpeech: verb
  senses:
    - délibérer d'avance, préparer un décret
- headword: ἀνυπεύθυνος
  rank: 8796
  partOfSpeech: adjective
  principalParts: ἀνυπεύθυνον
  senses:
    - qui n'a pas de comptes à rendre
- headword: σπαρτίον
  rank: 8797
  partOfSpeech: noun
  gender: neuter
  principalParts: σπαρτίου
  senses:
    - cordelette
    - genêt
- headword: διαφοιτάω
  rank: 8798
  partOfSpeech: verb
  senses:
    - aller çà et là, se répandre
- headword: ναυτιάω
  rank: 8800
  partOfSpeech: verb
  senses:
    - avoir le mal de mer, avoir la nausée
- headword: δασύνω
  rank: 8801
  partOfSpeech: verb
  senses:
    - rendre velu, épaissir
    - prononcer avec aspiration
- headword: θηρευτικός
  rank: 8802
  partOfSpeech: adjective
  principalParts: θηρευτική, θηρευτικόν
  senses:
    - de chasse
- headword: καλλιερέω
  rank: 8803
  partOfSpeech: verb
  senses:
    - obtenir de bons présages en sacrifiant
- headword: τεσσαρεσκαιδεκαταῖος
  rank: 8805
  partOfSpeech: adjective
  principalParts: τεσσαρεσκαιδεκαταία, τεσσαρεσκαιδεκαταῖον
  senses:
    - du quatorzième jour
- headword: ἐνίσχω
  rank: 8806
  partOfSpeech: verb
  senses:
    - retenir dans
- headword: ξηρασία
  rank: 8807
  partOfSpeech: noun
  gender: feminine
  principalParts: ξηρασίας
  senses:
    - sécheresse, dessèchement
- headword: ἀνεμέω
  rank: 8808
  partOfSpeech: verb
  senses:
    - vomir
- headword: σπληνικός
  rank: 8809
  partOfSpeech: adjective
  principalParts: σπληνική, σπληνικόν
  senses:
    - de la rate
    - malade de la rate
  descendants: [splénique]
- headword: φλογώδης
  rank: 8811
  partOfSpeech: adjective
  principalParts: φλογῶδες
  senses:
    - semblable à la flamme, ardent
- headword: ἀσταφίς
  rank: 8814
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσταφίδος
  senses:
    - raisin sec
- headword: ἀναμφισβήτητος
  rank: 8815
  partOfSpeech: adjective
  principalParts: ἀναμφισβήτητον
  senses:
    - incontestable
- headword: ἐντεριώνη
  rank: 8816
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐντεριώνης
  senses:
    - moelle des plantes
- headword: ὑποτυγχάνω
  rank: 8817
  partOfSpeech: verb
  senses:
    - répliquer, interrompre
- headword: πρόσκαιρος
  rank: 8818
  partOfSpeech: adjective
  principalParts: πρόσκαιρον
  senses:
    - passager, temporaire
- headword: συναδικέω
  rank: 8819
  partOfSpeech: verb
  senses:
    - être complice d'une injustice
- headword: ἀποχρώντως
  rank: 8820
  partOfSpeech: adverb
  senses:
    - suffisamment
- headword: τεταγμένως
  rank: 8821
  partOfSpeech: adverb
  senses:
    - en bon ordre, régulièrement
- headword: πανηγυρίζω
  rank: 8822
  partOfSpeech: verb
  senses:
    - célébrer une fête publique
    - prononcer un éloge
- headword: παραθέω
  rank: 8825
  partOfSpeech: verb
  senses:
    - courir à côté, dépasser
- headword: ῥυπτικός
  rank: 8827
  partOfSpeech: adjective
  principalParts: ῥυπτική, ῥυπτικόν
  senses:
    - qui nettoie, détergent
- headword: ποδηγέω
  rank: 8828
  partOfSpeech: verb
  senses:
    - guider
- headword: πεζικός
  rank: 8829
  partOfSpeech: adjective
  principalParts: πεζική, πεζικόν
  senses:
    - d'infanterie, terrestre
- headword: καταμετρέω
  rank: 8830
  partOfSpeech: verb
  senses:
    - mesurer exactement
- headword: κατακαίνω
  rank: 8831
  partOfSpeech: verb
  senses:
    - tuer
- headword: στοιχέω
  rank: 8832
  partOfSpeech: verb
  senses:
    - marcher en rang
    - se conformer à
- headword: σαλπιγκτής
  rank: 8833
  partOfSpeech: noun
  gender: masculine
  principalParts: σαλπιγκτοῦ
  senses:
    - joueur de trompette
- headword: νεομηνία
  rank: 8834
  partOfSpeech: noun
  gender: feminine
  principalParts: νεομηνίας
  senses:
    - nouvelle lune
  descendants: [néoménie]
- headword: ἀπειροκαλία
  rank: 8835
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπειροκαλίας
  senses:
    - manque de goût
- headword: ἔνυλος
  rank: 8836
  partOfSpeech: adjective
  principalParts: ἔνυλον
  senses:
    - engagé dans la matière, matériel
- headword: γευστός
  rank: 8837
  partOfSpeech: adjective
  principalParts: γευστή, γευστόν
  senses:
    - perceptible au goût
- headword: ἀπλατής
  rank: 8838
  partOfSpeech: adjective
  principalParts: ἀπλατές
  senses:
    - sans largeur
- headword: συνδυασμός
  rank: 8841
  partOfSpeech: noun
  gender: masculine
  principalParts: συνδυασμοῦ
  senses:
    - union par deux, accouplement
- headword: σωματώδης
  rank: 8842
  partOfSpeech: adjective
  principalParts: σωματῶδες
  senses:
    - corporel, consistant
- headword: ἀποκατάστασις
  rank: 8843
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποκαταστάσεως
  senses:
    - rétablissement, retour à l'état premier
  descendants: [apocatastase]
- headword: ἐκπύρωσις
  rank: 8844
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκπυρώσεως
  senses:
    - embrasement
    - embrasement du monde (chez les stoïciens)
- headword: κατακρημνίζω
  rank: 8845
  partOfSpeech: verb
  senses:
    - jeter dans un précipice
- headword: ὑποτρέφω
  rank: 8846
  partOfSpeech: verb
  senses:
    - nourrir en secret, entretenir
- headword: καταγίγνομαι
  rank: 8848
  partOfSpeech: verb
  senses:
    - séjourner
    - s'occuper de
- headword: παράπλοος
  rank: 8849
  partOfSpeech: noun
  gender: masculine
  principalParts: παραπλόου
  senses:
    - navigation le long des côtes
- headword: αἰλάμ
  rank: 8851
  partOfSpeech: noun
  gender: neuter
  senses:
    - vestibule, porche (mot hébreu)
- headword: ἐγκάθισμα
  rank: 8852
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐγκαθίσματος
  senses:
    - bain de siège
- headword: ἐνδοιάζω
  rank: 8853
  partOfSpeech: verb
  senses:
    - hésiter, douter
- headword: ἀμέτοχος
  rank: 8855
  partOfSpeech: adjective
  principalParts: ἀμέτοχον
  senses:
    - qui n'a pas de part à
- headword: διαστατός
  rank: 8856
  partOfSpeech: adjective
  principalParts: διαστατόν
  senses:
    - étendu, qui a des dimensions
- headword: περίγειος
  rank: 8857
  partOfSpeech: adjective
  principalParts: περίγειον
  senses:
    - proche de la terre, terrestre
  descendants: [périgée]
- headword: ἐμπνευμάτωσις
  rank: 8859
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμπνευματώσεως
  senses:
    - ballonnement
- headword: ὀδονταλγία
  rank: 8860
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀδονταλγίας
  senses:
    - mal de dents
  descendants: [odontalgie]
- headword: λυσσόδηκτος
  rank: 8861
  partOfSpeech: adjective
  principalParts: λυσσόδηκτον
  senses:
    - mordu par un chien enragé
- headword: κατάφυσις
  rank: 8862
  partOfSpeech: noun
  gender: feminine
  principalParts: καταφύσεως
  senses:
    - insertion (d'un muscle)
- headword: ὑλήεις
  rank: 8863
  partOfSpeech: adjective
  principalParts: ὑλήεσσα, ὑλῆεν
  senses:
    - boisé
- headword: ἐπιχράω
  rank: 8864
  partOfSpeech: verb
  senses:
    - assaillir, attaquer
- headword: μελιηδής
  rank: 8865
  partOfSpeech: adjective
  principalParts: μελιηδές
  senses:
    - doux comme le miel
- headword: ἀμφιχέω
  rank: 8867
  partOfSpeech: verb
  senses:
    - répandre autour
    - enlacer (au passif)
- headword: σποδιά
  rank: 8868
  partOfSpeech: noun
  gender: feminine
  principalParts: σποδιᾶς
  senses:
    - tas de cendres
- headword: ῥυπάω
  rank: 8869
  partOfSpeech: verb
  senses:
    - être sale
- headword: ἐκδέρω
  rank: 8872
  partOfSpeech: verb
  senses:
    - écorcher
- headword: ἀπογυμνόω
  rank: 8873
  partOfSpeech: verb
  senses:
    - mettre à nu, désarmer
- headword: ἄγραυλος
  rank: 8874
  partOfSpeech: adjective
  principalParts: ἄγραυλον
  senses:
    - qui vit aux champs
- headword: ἀποσκεδάννυμι
  rank: 8875
  partOfSpeech: verb
  senses:
    - disperser, congédier
- headword: ἐρινεός
  rank: 8876
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐρινεοῦ
  senses:
    - figuier sauvage
- headword: πορθμεύς
  rank: 8877
  partOfSpeech: noun
  gender: masculine
  principalParts: πορθμέως
  senses:
    - passeur, batelier
- headword: ἐύρρους
  rank: 8879
  partOfSpeech: adjective
  principalParts: ἐύρρουν
  senses:
    - au beau cours
- headword: ἀλοάω
  rank: 8880
  partOfSpeech: verb
  senses:
    - battre le blé
    - frapper
- headword: λαιψηρός
  rank: 8882
  partOfSpeech: adjective
  principalParts: λαιψηρά, λαιψηρόν
  senses:
    - agile, rapide
- headword: ἐπίθημα
  rank: 8883
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιθήματος
  senses:
    - couvercle
    - monument sur une tombe
- headword: ψεύστης
  rank: 8884
  partOfSpeech: noun
  gender: masculine
  principalParts: ψεύστου
  senses:
    - menteur
- headword: ἐπιθέω
  rank: 8885
  partOfSpeech: verb
  senses:
    - courir sur, poursuivre
- headword: ἄδηκτος
  rank: 8886
  partOfSpeech: adjective
  principalParts: ἄδηκτον
  senses:
    - non mordu
    - qui n'irrite pas
- headword: δύσφημος
  rank: 8887
  partOfSpeech: adjective
  principalParts: δύσφημον
  senses:
    - de mauvais augure
    - injurieux
- headword: πολύπλοκος
  rank: 8889
  partOfSpeech: adjective
  principalParts: πολύπλοκον
  senses:
    - aux nombreux replis, compliqué
- headword: ἐπανέρομαι
  rank: 8890
  partOfSpeech: verb
  senses:
    - interroger de nouveau
- headword: ἀρκεόντως
  rank: 8891
  partOfSpeech: adverb
  senses:
    - suffisamment
- headword: ναυαγία
  rank: 8894
  partOfSpeech: noun
  gender: feminine
  principalParts: ναυαγίας
  senses:
    - naufrage
- headword: ῥαπίζω
  rank: 8895
  partOfSpeech: verb
  senses:
    - frapper d'un bâton
    - gifler
- headword: διπλός
  rank: 8896
  partOfSpeech: adjective
  principalParts: διπλή, διπλόν
  senses:
    - double
- headword: ἐνιδρύω
  rank: 8897
  partOfSpeech: verb
  senses:
    - établir dans
- headword: ἐκλογίζομαι
  rank: 8898
  partOfSpeech: verb
  senses:
    - calculer, réfléchir
- headword: ἀπαυδάω
  rank: 8899
  partOfSpeech: verb
  senses:
    - interdire
    - renoncer, défaillir
- headword: μεταλλαγή
  rank: 8900
  partOfSpeech: noun
  gender: feminine
  principalParts: μεταλλαγῆς
  senses:
    - changement
- headword: δίκελλα
  rank: 8901
  partOfSpeech: noun
  gender: feminine
  principalParts: δικέλλης
  senses:
    - houe à deux dents
- headword: ἰάζω
  rank: 8902
  partOfSpeech: verb
  senses:
    - parler le dialecte ionien
- headword: στιβάς
  rank: 8903
  partOfSpeech: noun
  gender: feminine
  principalParts: στιβάδος
  senses:
    - lit de feuillage, paillasse
- headword: ἀπροφάσιστος
  rank: 8904
  partOfSpeech: adjective
  principalParts: ἀπροφάσιστον
  senses:
    - qui ne cherche pas d'excuse, empressé
- headword: προκάθημαι
  rank: 8905
  partOfSpeech: verb
  senses:
    - être placé devant, protéger
    - présider
- headword: ἄτρακτος
  rank: 8907
  partOfSpeech: noun
  gender: common
  principalParts: ἀτράκτου
  senses:
    - fuseau
    - flèche
- headword: κυβεύω
  rank: 8908
  partOfSpeech: verb
  senses:
    - jouer aux dés
    - risquer
- headword: μώνυχος
  rank: 8909
  partOfSpeech: adjective
  principalParts: μώνυχον
  senses:
    - au sabot non fendu
- headword: διόμνυμι
  rank: 8910
  partOfSpeech: verb
  senses:
    - jurer solennellement
- headword: ἄγευστος
  rank: 8911
  partOfSpeech: adjective
  principalParts: ἄγευστον
  senses:
    - qui n'a pas goûté à
    - sans saveur
